import smpp from "smpp";

const GSM = { coding: 0, encoding: smpp.encodings.ASCII, wholeBytes: 160, partBytes: 153 };
const UNICODE = { coding: 8, encoding: smpp.encodings.UCS2, wholeBytes: 140, partBytes: 134 };
const HAS_HEADER = 0x40;

export interface SmsPart {
  data_coding: number;
  esm_class: number;
  short_message: Buffer;
}

/** Splits a text into parts that a handset joins by `reference`, never inside a character. */
export function splitSms(text: string, reference: number): SmsPart[] {
  const { coding, encoding, wholeBytes, partBytes } = GSM.encoding.match(text) ? GSM : UNICODE;
  const whole = encoding.encode(text);
  if (whole.length <= wholeBytes) return [{ data_coding: coding, esm_class: 0, short_message: whole }];

  const bodies: number[][] = [];
  for (const character of text) {
    const bytes = encoding.encode(character);
    const body = bodies.at(-1);
    if (body && body.length + bytes.length <= partBytes) body.push(...bytes);
    else bodies.push([...bytes]);
  }
  return bodies.map((body, index) => ({
    data_coding: coding,
    esm_class: HAS_HEADER,
    short_message: Buffer.from([0x05, 0x00, 0x03, reference, bodies.length, index + 1, ...body]),
  }));
}
