import type { Cell, Fields } from '../source';

/** Rows share their table's column names, so one takes a fraction of the room of a `Map`. */
export class TableRow implements Fields {
  constructor(
    private readonly positions: Map<string, number>,
    private readonly cells: (Cell | undefined)[],
  ) {}

  get(name: string): Cell | undefined {
    const position = this.positions.get(name);
    return position === undefined ? undefined : this.cells[position];
  }

  has(name: string): boolean {
    return this.get(name) !== undefined;
  }

  set(name: string, cell: Cell): void {
    const position = this.positions.get(name);
    if (position !== undefined) this.cells[position] = cell;
  }

  forEach(visit: (cell: Cell, name: string) => void): void {
    this.positions.forEach((position, name) => {
      const cell = this.cells[position];
      if (cell !== undefined) visit(cell, name);
    });
  }
}
