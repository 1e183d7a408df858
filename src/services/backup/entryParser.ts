import {
  JSONParser,
  type ParsedTokenInfo,
  TokenizerError,
  TokenParserError,
  TokenType,
} from "@streamparser/json";

import { BackupError } from "./backupError";
import {
  ARRAY_KEYS,
  type BackupKey,
  MAXIMUM_NESTING_DEPTH,
  MAXIMUM_VALUE_BYTE_COUNT,
  VALUE_KEYS,
} from "./backupFormat";

/** A top-level value, or the element at `index` of a top-level array. */
type BackupEntry = { key: BackupKey; index?: number; value: unknown };

const PARSER_OPTIONS = {
  paths: [...VALUE_KEYS.map((key) => `$.${key}`), ...ARRAY_KEYS.map((key) => `$.${key}.*`)],
  keepStack: false,
  // Without a buffer, the parser drops a U+FEFF character in the middle of a string.
  stringBufferSize: 64 * 1024,
};

/** Splits the JSON text of a backup into entries, and holds at most one unfinished entry. */
export class EntryParser {
  /** The top-level keys seen so far whose value is an array. An empty array yields no entry. */
  readonly arrayKeys = new Set<unknown>();

  private readonly parser = new JSONParser(PARSER_OPTIONS);
  private readonly entries: BackupEntry[] = [];
  private depth = 0;
  private lastString: unknown;
  private hasObjectKey = false;
  private pendingByteCount = 0;

  constructor() {
    this.parser.onToken = (token) => this.handleToken(token);
    this.parser.onValue = ({ key, value, stack }) =>
      this.entries.push(
        stack.length === 1
          ? { key: key as BackupKey, value }
          : { key: stack[1].key as BackupKey, index: Number(key) || 0, value },
      );
  }

  /** Returns the entries that end in `chunk`. */
  parseChunk(chunk: Uint8Array): BackupEntry[] {
    try {
      this.parser.write(chunk);
    } catch (error) {
      throw this.convertError(error);
    }

    this.pendingByteCount = this.entries.length > 0 ? 0 : this.pendingByteCount + chunk.length;
    if (this.pendingByteCount > MAXIMUM_VALUE_BYTE_COUNT) {
      throw new BackupError({ reason: "valueTooLarge", byteCount: MAXIMUM_VALUE_BYTE_COUNT });
    }
    return this.entries.splice(0);
  }

  assertComplete(): void {
    if (this.parser.isEnded) return;
    throw new BackupError({ reason: this.depth > 0 ? "truncated" : "notJson" });
  }

  private handleToken({ token, value }: ParsedTokenInfo): void {
    if (token === TokenType.STRING) this.lastString = value;
    else if (token === TokenType.COLON) this.hasObjectKey = true;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    else if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      if (this.depth === 1 && token === TokenType.LEFT_BRACKET) this.arrayKeys.add(this.lastString);
      this.depth += 1;
      if (this.depth > MAXIMUM_NESTING_DEPTH) {
        throw new BackupError({ reason: "nestingTooDeep", value: String(MAXIMUM_NESTING_DEPTH) });
      }
    }
  }

  private convertError(error: unknown): BackupError {
    if (error instanceof BackupError) return error;
    if (error instanceof TokenizerError || error instanceof TokenParserError) {
      return new BackupError({ reason: this.hasObjectKey ? "malformed" : "notJson" }, error);
    }
    // The remaining source of errors is the parser's TextDecoder.
    return new BackupError({ reason: "notUtf8" }, error);
  }
}
