/** Returns base64 of `byteCount` bytes that begin with the JPEG signature. */
export function createJpegBase64(byteCount = 64) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff])], byteCount).toString("base64");
}
