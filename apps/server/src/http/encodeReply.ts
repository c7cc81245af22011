const ENCODED = Symbol('encoded');

type Encodable = { [ENCODED]?: { owner: object; shared: Buffer; own: object }; items?: Encodable[] };

/** Fields that go into many replies and are turned into JSON only once. */
export class EncodedFields<Fields extends object> {
  readonly fields: Fields;
  /** The JSON, left open for more fields. */
  readonly bytes: Buffer;

  constructor(fields: Fields) {
    this.fields = fields;
    this.bytes = Buffer.from(`${JSON.stringify(fields).slice(0, -1)},`);
  }

  /** A plain object with these fields and at least one more, which `encodeReply` writes quickly as a list's item. */
  with<Own extends object>(own: Own): Readonly<Fields & Own> {
    const item: Fields & Own & Encodable = Object.assign({}, this.fields, own);
    item[ENCODED] = { owner: item, shared: this.bytes, own };
    return item;
  }
}

/** The same JSON as `JSON.stringify` gives. */
export const encodeReply = (reply: Encodable): Buffer => {
  // A changed copy of an item carries the symbol too, but is not its owner.
  if (!reply.items?.length || !reply.items.every((item) => item[ENCODED]?.owner === item)) {
    return Buffer.from(JSON.stringify(reply));
  }
  const { items, ...rest } = reply;
  const chunks: Buffer[] = [Buffer.from(JSON.stringify({ ...rest, items: [] }).slice(0, -2))];
  items.forEach((item, index) => {
    const { shared, own } = item[ENCODED]!;
    chunks.push(shared, Buffer.from(JSON.stringify(own).slice(1) + (index < items.length - 1 ? ',' : ']}')));
  });
  return Buffer.concat(chunks);
};
