"""Exports the trained weights as the app's ONNX model, and checks its size and cost."""

import argparse
import io
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from torch import Tensor
from torch.utils.flop_counter import FlopCounterMode

from .app_model import AppModel, get_max_scale, round_to_stride
from .weights import load_weights

MAX_BYTES = 2_000_000
MAX_MAC_COUNT = 20_000_000_000
REFERENCE_SHAPE = (1, 3, 1504, 2016)  # 2000 x 1500, rounded up to the stride
OPSET = 17


def store_half_precision(graph: onnx.GraphProto) -> None:
    """Store the kernels as float16, each behind a Cast that the runtime folds at load time."""
    for initializer in graph.initializer:
        values = onnx.numpy_helper.to_array(initializer)
        if values.dtype == np.float32 and values.ndim == 4:
            name, half_name = initializer.name, f"{initializer.name}.half"
            initializer.CopyFrom(onnx.numpy_helper.from_array(values.astype(np.float16), half_name))
            cast = onnx.helper.make_node("Cast", [half_name], [name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)


def serialize_model(model: AppModel, image: Tensor) -> bytes:
    buffer = io.BytesIO()
    axes = {1: "height", 2: "width"}
    torch.onnx.export(
        model,
        (image,),
        buffer,  # type: ignore[arg-type]
        input_names=["image"],
        output_names=["mask"],
        dynamic_axes={"image": axes, "mask": axes},
        opset_version=OPSET,
        dynamo=False,  # The dynamo exporter starts at opset 18.
    )
    proto = onnx.load_from_string(buffer.getvalue())
    store_half_precision(proto.graph)
    onnx.checker.check_model(proto)
    return bytes(proto.SerializeToString())


def count_macs(model: AppModel) -> int:
    """Count the worst case for the reference crop, whatever the size of its glyphs."""
    with FlopCounterMode(display=False) as counter, torch.no_grad():
        model.estimate_glyph_height(torch.ones(REFERENCE_SHAPE))
        size = torch.tensor(REFERENCE_SHAPE[2:])
        height, width = round_to_stride(size * get_max_scale(size)).long().tolist()
        model.segmentation(torch.ones((1, 3, height, width)))
    return int(counter.get_total_flops()) // 2


def check_output(model: AppModel, serialized: bytes) -> None:
    """Compare the runtime with PyTorch, on a shape other than the traced one."""
    image = torch.randint(256, (1, 160, 224, 4), dtype=torch.uint8)
    [mask] = onnxruntime.InferenceSession(serialized).run(None, {"image": image.numpy()})
    np.testing.assert_allclose(mask.astype(int), model(image).numpy(), atol=1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--weights", type=Path, default=Path("weights/segmentation.pt"))
    parser.add_argument("--output", type=Path, default=Path("../../assets/models/clean-up.onnx"))
    arguments = parser.parse_args()

    torch.manual_seed(0)
    model = AppModel().eval()
    progress = load_weights(model.segmentation, arguments.weights)
    load_weights(model.glyph_size, Path("weights/glyph-size.pt"))
    serialized = serialize_model(model, torch.zeros((1, 64, 96, 4), dtype=torch.uint8))
    mac_count = count_macs(model)
    print(f"{progress}: {len(serialized):,} bytes, {mac_count / 1e9:.1f} GMAC")
    if len(serialized) > MAX_BYTES or mac_count > MAX_MAC_COUNT:
        raise SystemExit(f"The model exceeds {MAX_BYTES:,} bytes or {MAX_MAC_COUNT:,} MAC")
    check_output(model, serialized)
    arguments.output.write_bytes(serialized)


if __name__ == "__main__":
    main()
