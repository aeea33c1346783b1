import type { Cell, Fields } from '../source';

/** A blank cell is empty text. */
type Cells = Cell[];

// No cell holds a NUL.
const SEPARATOR = '\0';

/** What a table's rows share. They are read one after another, so only one is unpacked at a time. */
export interface Sheet {
  positions: Map<string, number>;
  unpacked?: { row: TableRow; cells: Cells };
}

/** A row of text is kept as one string, since its cells apart take several times the room. */
export class TableRow implements Fields {
  private readonly packed: string | Cells;

  constructor(
    private readonly sheet: Sheet,
    cells: Cells,
  ) {
    this.packed = cells.every((cell) => typeof cell === 'string') ? cells.join(SEPARATOR) : cells;
  }

  get(name: string): Cell | undefined {
    const position = this.sheet.positions.get(name);
    const cell = position === undefined ? undefined : this.cells()[position];
    return cell === '' ? undefined : cell;
  }

  forEach(visit: (cell: Cell, name: string) => void): void {
    const cells = this.cells();
    this.sheet.positions.forEach((position, name) => {
      const cell = cells[position] ?? '';
      if (cell !== '') visit(cell, name);
    });
  }

  map(change: (cell: Cell) => Cell): TableRow {
    return new TableRow(this.sheet, this.cells().map(change));
  }

  private cells(): Cells {
    const { sheet, packed } = this;
    if (typeof packed !== 'string') return packed;
    if (sheet.unpacked?.row !== this)
      sheet.unpacked = { row: this, cells: packed.split(SEPARATOR) };
    return sheet.unpacked.cells;
  }
}
