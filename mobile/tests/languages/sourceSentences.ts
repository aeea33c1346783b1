import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const ROOT = join(__dirname, '../../..');
const FOLDERS = ['domain/src', 'server/src', 'mobile/src'];
const TRANSLATED_IN_PLACE = /(wording|starterTypes)\.ts$/i;
const FOR_THE_OPERATOR = /server.src.(commands|settings\.ts)/;
const SENTENCE = /^[A-Z].* .*[.?]$/s;

/** SQL, faults, logs and the API's reference. */
function isForProgrammers(node: ts.Node) {
  return (
    ts.isTaggedTemplateExpression(node) ||
    (ts.isNewExpression(node) && node.expression.getText().endsWith('Error')) ||
    (ts.isCallExpression(node) && /\b(log|console)\.\w+$/.test(node.expression.getText())) ||
    (ts.isPropertyAssignment(node) && ['summary', 'description'].includes(node.name.getText()))
  );
}

function textsIn(node: ts.Node): string[] {
  if (isForProgrammers(node)) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isTemplateExpression(node)) {
    const parts = [node.head, ...node.templateSpans.map(({ literal }) => literal)];
    return [parts.map(({ text }) => text).join('{{value}}')];
  }
  // Its noun needs translating too, so each call counts as a sentence of its own.
  if (ts.isFunctionDeclaration(node) && node.name?.text === 'notFound') return [];
  if (ts.isCallExpression(node) && node.expression.getText() === 'notFound') {
    return node.arguments.flatMap(textsIn).map((noun) => `That ${noun} was not found.`);
  }
  return node.getChildren().flatMap(textsIn);
}

function parse(path: string) {
  return ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true);
}

function sourcePathsIn(folder: string) {
  return readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => join(ROOT, folder, name));
}

/** Every English sentence in the source that a user may be shown, as the catalogue keys it. */
export function findSourceSentences() {
  const texts = FOLDERS.flatMap(sourcePathsIn)
    .filter((path) => !TRANSLATED_IN_PLACE.test(path) && !FOR_THE_OPERATOR.test(path))
    .flatMap((path) => textsIn(parse(path)));
  return [...new Set(texts)].filter((text) => SENTENCE.test(text));
}
