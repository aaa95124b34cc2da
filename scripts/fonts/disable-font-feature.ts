// Offsets follow the OpenType specification: "Table directory", "GSUB" and "FeatureList table".
const TABLE_RECORDS_OFFSET = 12;
const TABLE_RECORD_BYTE_COUNT = 16;
const FEATURE_RECORD_BYTE_COUNT = 6;
const FILE_CHECKSUM = 0xb1b0afba;

interface FontTable {
  recordOffset: number;
  offset: number;
  byteCount: number;
}

function readTag(font: Buffer, offset: number): string {
  return font.toString("latin1", offset, offset + 4);
}

function findTable(font: Buffer, tag: string): FontTable {
  for (let index = 0; index < font.readUInt16BE(4); index += 1) {
    const recordOffset = TABLE_RECORDS_OFFSET + index * TABLE_RECORD_BYTE_COUNT;
    if (readTag(font, recordOffset) === tag) {
      const offset = font.readUInt32BE(recordOffset + 8);
      return { recordOffset, offset, byteCount: font.readUInt32BE(recordOffset + 12) };
    }
  }
  throw new Error(`font has no ${tag} table`);
}

/** Tables are padded with zeros to a multiple of four bytes, so the last word is complete. */
export function computeChecksum(font: Buffer, offset: number, byteCount: number): number {
  let checksum = 0;
  for (let wordOffset = offset; wordOffset < offset + byteCount; wordOffset += 4) {
    checksum = (checksum + font.readUInt32BE(wordOffset)) >>> 0;
  }
  return checksum;
}

/** Returns the offset of the lookup count of each substitution feature named `featureTag`. */
export function findLookupCountOffsets(font: Buffer, featureTag: string): number[] {
  const { offset } = findTable(font, "GSUB");
  const listOffset = offset + font.readUInt16BE(offset + 6);
  return Array.from(
    { length: font.readUInt16BE(listOffset) },
    (_, index) => listOffset + 2 + index * FEATURE_RECORD_BYTE_COUNT,
  )
    .filter((recordOffset) => readTag(font, recordOffset) === featureTag)
    .map((recordOffset) => listOffset + font.readUInt16BE(recordOffset + 4) + 2);
}

/** Returns a copy of the TrueType file `source` in which `featureTag` substitutes no glyph. */
export function disableFontFeature(source: Buffer, featureTag: string): Buffer {
  const font = Buffer.from(source);
  for (const offset of findLookupCountOffsets(font, featureTag)) {
    font.writeUInt16BE(0, offset);
  }
  const { recordOffset, offset, byteCount } = findTable(font, "GSUB");
  font.writeUInt32BE(computeChecksum(font, offset, byteCount), recordOffset + 4);
  const adjustmentOffset = findTable(font, "head").offset + 8;
  font.writeUInt32BE(0, adjustmentOffset);
  const adjustment = (FILE_CHECKSUM - computeChecksum(font, 0, font.length)) >>> 0;
  font.writeUInt32BE(adjustment, adjustmentOffset);
  return font;
}
