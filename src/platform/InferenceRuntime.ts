export interface RgbaImage {
  /** `width × height × 4` bytes, starting at offset 0 of their buffer. */
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface InferenceRuntime {
  /**
   * Runs assets/models/clean-up.onnx, loading it on first use: `image` is its uint8
   * `[1, height, width, 4]` input, and the result is its `mask` output.
   */
  runCleanUpModel(image: RgbaImage): Promise<RgbaImage>;
}
