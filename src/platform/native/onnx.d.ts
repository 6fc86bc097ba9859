declare module '*.onnx' {
  /** The file's id in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
