name: redoleaf-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - numpy=2.5
  - opencv=4.13
  - pillow=12.3
  - matplotlib-base=3.11
  - onnx=1.21
  - onnxruntime
  - ruff=0.16
  - mypy=1.20
