/** Checks stored JSON one field at a time, and remembers whether anything had to be replaced. */
import * as v from 'valibot';

export type JsonObject = Record<string, unknown>;

export class LenientParser {
  damaged = false;

  lost<T>(replacement: T): T {
    this.damaged = true;
    return replacement;
  }

  json(text: string): unknown {
    return this.field(v.pipe(v.string(), v.parseJson()), text, undefined);
  }

  field<T, Fallback>(
    schema: v.GenericSchema<unknown, T>,
    input: unknown,
    fallback: Fallback,
  ): T | Fallback {
    const parsed = v.safeParse(schema, input, { abortPipeEarly: true });
    return parsed.success ? parsed.output : this.lost(fallback);
  }

  /** A field that may be missing. A damaged one counts as missing. */
  optional<T>(schema: v.GenericSchema<unknown, T>, input: unknown): T | undefined {
    return input === undefined ? undefined : this.field(schema, input, undefined);
  }

  record(input: unknown): JsonObject {
    return this.field(v.record(v.string(), v.unknown()), input, {});
  }

  records(input: unknown): JsonObject[] {
    return this.field(v.array(v.unknown()), input, []).map((item) => this.record(item));
  }
}
