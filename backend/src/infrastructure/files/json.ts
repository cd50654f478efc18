import { refusedFile } from '../../domain/refusal';
import { FILE_LIMITS, tooMany } from './limits';

/** `JSON.parse` has no limits of its own, and a few megabytes of brackets become gigabytes of arrays. */
function checkShape(json: string): void {
  let [depth, values] = [0, 0];
  for (let at = 0; at < json.length; at++) {
    const mark = json[at];
    if (mark === '"') {
      for (at++; at < json.length && json[at] !== '"'; at++) if (json[at] === '\\') at++;
    } else if (mark === ']' || mark === '}') {
      depth--;
    } else if (mark === ',' || mark === '[' || mark === '{') {
      if (++values > FILE_LIMITS.jsonValues) throw tooMany('values', FILE_LIMITS.jsonValues);
      if (mark !== ',' && ++depth > FILE_LIMITS.nesting)
        throw tooMany('levels of nesting', FILE_LIMITS.nesting);
    }
  }
}

export function parseJson(json: string): unknown {
  checkShape(json);
  try {
    return JSON.parse(json);
  } catch (error) {
    throw refusedFile(`The file is not valid JSON: ${(error as Error).message}`);
  }
}
