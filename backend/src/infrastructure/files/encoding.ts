import { isAscii } from 'node:buffer';
import chardet from 'chardet';

const SAMPLE_BYTES = 4096;

/** What chardet gives an encoding that the bytes merely do not rule out. */
const NO_EVIDENCE = 10;

/** Korean files are Unicode or CP949. Left to choose among all encodings, chardet takes a short CP949 file for Latin. */
export async function encodingOf(bytes: AsyncIterable<Buffer>): Promise<string> {
  let sample = Buffer.alloc(0);
  for await (const chunk of bytes) {
    // ASCII reads the same in all of them.
    if (sample.length === 0 && isAscii(chunk)) continue;
    const from = sample.length === 0 ? chunk.findIndex((byte) => byte > 0x7f) : 0;
    sample = Buffer.concat([sample, chunk.subarray(from - (from % 2))]).subarray(0, SAMPLE_BYTES);
    if (sample.length === SAMPLE_BYTES) break;
  }
  const unicode = chardet
    .analyse(sample)
    .find(({ name, confidence }) => name.startsWith('UTF') && confidence > NO_EVIDENCE);
  return unicode?.name ?? 'cp949';
}
