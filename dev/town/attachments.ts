import sharp from 'sharp';

const TRENCH = `
  <svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#5B5F63"/>
    <rect width="800" height="150" fill="#B9BDB5"/>
    <rect y="140" width="800" height="18" fill="#D9DBD4"/>
    <path d="M0 540H800" stroke="#E9E4CF" stroke-width="12" stroke-dasharray="90 60"/>
    <path d="M150 240H670L720 470H90Z" fill="#7A5A3A"/>
    <path d="M190 275H635L665 440H150Z" fill="#3F2D1C"/>
    <path d="M168 365H385M420 350L652 365" stroke="#E8B923" stroke-width="34"/>
    <g fill="#FFFFFF" opacity="0.35">
      <circle cx="405" cy="315" r="30"/><circle cx="430" cy="255" r="48"/>
      <circle cx="475" cy="180" r="70"/>
    </g>
    <path d="M60 300l30-110 30 110zM690 290l30-110 30 110z" fill="#F26A1B"/>
    <path d="M76 245h28M706 235h28" stroke="#FFFFFF" stroke-width="16"/>
  </svg>`;

export function drawTrenchPhoto(): Promise<Buffer> {
  return sharp(Buffer.from(TRENCH)).jpeg().toBuffer();
}

const label = (x: number, y: number, size: number, text: string): string =>
  `BT /F ${size} Tf ${x} ${y} Td (${text}) Tj ET`;

const FLOOR_PLAN = [
  label(60, 540, 22, 'Cedar Bend Elementary: ground floor'),
  '2 w 60 120 670 380 re 60 340 440 160 re 60 120 220 160 re 500 120 230 380 re S',
  label(220, 415, 16, 'Classrooms 1 to 8'),
  label(85, 195, 16, 'Boiler and gas shutoff'),
  label(575, 305, 16, 'Gymnasium'),
  label(300, 135, 16, 'Main doors and key box'),
].join('\n');

/** A one-page PDF. */
export function drawFloorPlan(): Buffer {
  const parts = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 792 612] >>',
    '<< /Type /Page /Parent 2 0 R /Contents 5 0 R /Resources << /Font << /F 4 0 R >> >> >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Length ${FLOOR_PLAN.length} >>\nstream\n${FLOOR_PLAN}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let offsets = `xref\n0 ${parts.length + 1}\n0000000000 65535 f \n`;
  parts.forEach((part, index) => {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${part}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${parts.length + 1} /Root 1 0 R >>\n`;
  return Buffer.from(`${body}${offsets}${trailer}startxref\n${body.length}\n%%EOF\n`);
}
