import type { Transaction } from './database/transaction';

/** Something that one feature did and others act on, without the first importing them. */
export interface Happening<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

type Reaction<Payload> = (tx: Transaction, payload: Payload) => Promise<void>;

export class Reactions {
  private readonly byName = new Map<string, Reaction<never>[]>();

  on<Payload>({ name }: Happening<Payload>, reaction: Reaction<Payload>): void {
    this.byName.set(name, [...(this.byName.get(name) ?? []), reaction]);
  }

  async run<Payload>(
    tx: Transaction,
    { name }: Happening<Payload>,
    payload: Payload,
  ): Promise<void> {
    const reactions = (this.byName.get(name) ?? []) as Reaction<Payload>[];
    for (const reaction of reactions) await reaction(tx, payload);
  }
}
