import { strFromU8, unzipSync, ZipPassThrough, type UnzipFileInfo } from "fflate";
import { ImportError } from "./import-error";

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const ZIP64_OFFSET_MARKER = 0xffffffff;
const DIRECTORY_HEADER_BYTES = 46;
const SUPPORTED_COMPRESSION_METHODS = [0, 8];

export interface ZipEntry {
  /** The name as stored, which may use backslashes or contain "..". */
  name: string;
  byteCount: number;
}

export interface Zip {
  entries: ZipEntry[];
  /** Expands the named entries, and verifies the checksum of each. */
  extract(names: string[]): Map<string, Uint8Array>;
}

interface DirectoryHeader {
  isEncrypted: boolean;
  checksum: number;
}

/**
 * Reads the two fields of the central directory that fflate ignores. Without them, a damaged or
 * encrypted entry would be imported as wrong text. Offsets follow PKWARE's APPNOTE, section 4.3.
 */
function readDirectoryHeaders(bytes: Uint8Array, entryCount: number): DirectoryHeader[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let endOffset = bytes.length - END_RECORD_BYTES;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) {
    endOffset -= 1;
  }
  let offset = view.getUint32(endOffset + 16, true);
  if (offset === ZIP64_OFFSET_MARKER) {
    offset = view.getUint32(view.getUint32(endOffset - 12, true) + 48, true);
  }
  return Array.from({ length: entryCount }, () => {
    const isEncrypted = (view.getUint16(offset + 8, true) & 1) === 1;
    const checksum = view.getInt32(offset + 16, true);
    const [nameBytes = 0, extraBytes = 0, commentBytes = 0] = [28, 30, 32].map((fieldOffset) =>
      view.getUint16(offset + fieldOffset, true),
    );
    offset += DIRECTORY_HEADER_BYTES + nameBytes + extraBytes + commentBytes;
    return { isEncrypted, checksum };
  });
}

/** fflate exposes its CRC-32 only through a zip stream. */
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough("");
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc | 0;
}

/** Deflate barely enlarges any input, so such an entry understates what it expands to. */
function isSizeUnderstated({ size, originalSize }: UnzipFileInfo): boolean {
  return size > originalSize * 1.2 + 64;
}

/** Lists the entries without expanding any. Throws `ImportError` for an unreadable zip. */
export function readZip(fileName: string, bytes: Uint8Array): Zip {
  const damagedError = new ImportError(
    `${fileName} is damaged or isn't a zip file. Try downloading or zipping it again.`,
  );

  function unzipEntries(filter: (info: UnzipFileInfo) => boolean): Record<string, Uint8Array> {
    // macOS writes UTF-8 names without setting the flag that says so.
    return unzipSync(bytes, { filter, filenameDecoder: (nameBytes) => strFromU8(nameBytes) });
  }

  function runOrReportDamage<Result>(read: () => Result): Result {
    try {
      return read();
    } catch {
      throw damagedError;
    }
  }

  const infos: UnzipFileInfo[] = [];
  const headers = runOrReportDamage(() => {
    unzipEntries((info) => {
      infos.push(info);
      return false;
    });
    return readDirectoryHeaders(bytes, infos.length);
  });
  if (headers.some(({ isEncrypted }) => isEncrypted)) {
    throw new ImportError(`${fileName} has a password. Zip the files again without one.`);
  }
  if (infos.some(({ compression }) => !SUPPORTED_COMPRESSION_METHODS.includes(compression))) {
    throw new ImportError(
      `${fileName} uses a kind of compression that Pynook can't open. Zip the files again with the standard settings.`,
    );
  }
  if (infos.some(isSizeUnderstated)) {
    throw damagedError;
  }
  const checksums = new Map(infos.map(({ name }, index) => [name, headers[index]?.checksum]));

  function extract(names: string[]): Map<string, Uint8Array> {
    const nameSet = new Set(names);
    const contents = Object.entries(
      runOrReportDamage(() => unzipEntries(({ name }) => nameSet.has(name))),
    );
    if (contents.some(([name, content]) => computeChecksum(content) !== checksums.get(name))) {
      throw damagedError;
    }
    return new Map(contents);
  }

  return {
    entries: infos.map(({ name, originalSize }) => ({ name, byteCount: originalSize })),
    extract,
  };
}
