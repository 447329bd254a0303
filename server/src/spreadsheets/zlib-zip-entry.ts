import { constants, deflateRawSync } from "node:zlib";
import { ZipPassThrough } from "fflate";

const DEFLATE_METHOD = 8;

/** An entry of a streamed archive. Node's zlib is several times faster than fflate's compressor. */
export class ZlibZipEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    // Flushed blocks end on a byte boundary, so they concatenate to one deflate stream.
    const finishFlush = isFinal ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    this.ondata(null, deflateRawSync(chunk, { finishFlush }), isFinal);
  }
}
