const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** The first bytes of a JPEG, a PNG and a WebP, in hexadecimal. */
const ACCEPTED_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const MAX_SIGNATURE_BYTES = 12;
// A chunk is a 4-byte length, a 4-byte type, its data and a 4-byte CRC.
const CHUNK_OVERHEAD_BYTES = 12;
// The color profiles of cameras and displays compress to less than the limit for iCCP.
const MAX_CHUNK_BYTES_BY_TYPE: Record<string, number> = { zTXt: 0, iTXt: 0, iCCP: 8192 };

/** sharp's other loaders, such as the one for SVG, parse a whole file to read its dimensions. */
export function hasAcceptedSignature(upload: Buffer): boolean {
  return ACCEPTED_SIGNATURE_PATTERN.test(upload.toString('hex', 0, MAX_SIGNATURE_BYTES));
}

/**
 * libpng inflates metadata while it reads the header, to as much as 1,000 times its size, and sharp
 * has no option that limits the total. Any other format is returned as it is.
 */
export function removeCompressedPngMetadata(upload: Buffer): Buffer {
  if (!upload.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) return upload;

  const output = Buffer.alloc(upload.length);
  let outputLength = PNG_SIGNATURE.copy(output);
  let offset = PNG_SIGNATURE.length;
  while (offset + CHUNK_OVERHEAD_BYTES <= upload.length) {
    const endOffset = offset + CHUNK_OVERHEAD_BYTES + upload.readUInt32BE(offset);
    const chunkType = upload.toString('latin1', offset + 4, offset + 8);
    if (endOffset - offset <= (MAX_CHUNK_BYTES_BY_TYPE[chunkType] ?? Infinity)) {
      outputLength += upload.copy(output, outputLength, offset, endOffset);
    }
    offset = endOffset;
  }
  return output.subarray(0, outputLength);
}
