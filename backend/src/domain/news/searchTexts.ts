const SPACE = ' '.charCodeAt(0);
const LETTER_BYTES = Uint16Array.BYTES_PER_ELEMENT;

/** Korean spacing varies from writer to writer, so search ignores it. Gives where the letters end. */
function copyLetters(text: string, target: Uint16Array, start: number): number {
  let end = start;
  for (let at = 0; at < text.length; at++) {
    const letter = text.charCodeAt(at);
    if (letter !== SPACE) target[end++] = letter;
  }
  return end;
}

/** Numbered texts in one block of memory, which is searched several times faster than as many strings. */
export class SearchTexts {
  private letters = new Uint16Array(0);
  /** Piece `n` runs from bound `n` to the next. An edited text gets a new piece. */
  private readonly bounds = [0];
  private readonly numberOfPiece: number[] = [];
  private readonly pieceOfNumber: number[] = [];

  set(number: number, written: string): void {
    const text = written.toLowerCase();
    const start = this.bounds.at(-1)!;
    if (start + text.length > this.letters.length) {
      const grown = new Uint16Array((start + text.length) * 2);
      grown.set(this.letters);
      this.letters = grown;
    }
    this.bounds.push(copyLetters(text, this.letters, start));
    this.pieceOfNumber[number] = this.numberOfPiece.push(number) - 1;
  }

  /** Clears the flag of each text that lacks the word, in any case. */
  keepContaining(word: string, flags: Uint8Array): void {
    const { bounds, numberOfPiece, pieceOfNumber } = this;
    const bytes = Buffer.from(this.letters.buffer, 0, bounds.at(-1)! * LETTER_BYTES);
    const wanted = Buffer.from(word.toLowerCase(), 'utf16le');
    function findFrom(letter: number): number {
      let byte = bytes.indexOf(wanted, letter * LETTER_BYTES);
      while (byte % LETTER_BYTES === 1) byte = bytes.indexOf(wanted, byte + 1);
      return byte < 0 ? Infinity : byte / LETTER_BYTES;
    }

    let found = -1;
    for (let piece = 0; piece < numberOfPiece.length; piece++) {
      const number = numberOfPiece[piece]!;
      if (!flags[number] || pieceOfNumber[number] !== piece) continue;
      if (found < bounds[piece]!) found = findFrom(bounds[piece]!);
      if (found + wanted.length / LETTER_BYTES > bounds[piece + 1]!) flags[number] = 0;
    }
  }
}
