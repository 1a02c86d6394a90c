/** Writes a calculation out for the expression line and for recent results. */
import { type Calculation, type Draft, draftOf, type Failed, operandIn } from './calculation';
import { closesBracket, type Joint, type Link, type Operator } from './chain';
import { equalitySign, groupDigits, MINUS } from './format';
import { normalized, type Notation, notationAfter, type Operand } from './operand';

/** A key's label stays apart from the text around it, whose decimal marks follow the language. */
export type Piece = string | { label: string };

/** `settled` does not change while an operand is typed, so only `tail` is drawn again. */
type WrittenExpression = { brackets: number; settled: Link | null; tail: Piece[] };

export const OPERATOR_SIGNS: Record<Operator, string> = {
  add: '+',
  sub: MINUS,
  mul: '×',
  div: '÷',
};

const AFFIXES = {
  sqrt: ['√', ''],
  square: ['', '²'],
  percent: ['', '%'],
  negate: [MINUS, ''],
} as const;

function merged(pieces: Piece[]): Piece[] {
  const runs: Piece[] = [];
  for (const piece of pieces) {
    const previous = runs[runs.length - 1];
    if (typeof piece === 'string' && typeof previous === 'string') {
      runs[runs.length - 1] = previous + piece;
    } else if (piece !== '') {
      runs.push(piece);
    }
  }
  return runs;
}

function writeNotation(notation: Notation): Piece[] {
  if (notation.kind === 'numeral') return [notation.text];
  if (notation.kind === 'label') return [{ label: notation.label }];
  const { applied, inner } = notation;
  const [before, after] = AFFIXES[applied];
  const isNegative = inner.kind === 'numeral' && inner.text.startsWith(MINUS);
  return inner.kind === 'applied' || (isNegative && applied !== 'percent')
    ? [before, '(', ...writeNotation(inner), ')', after]
    : [before, ...writeNotation(inner), after];
}

function writeOperand(operand: Operand): Piece[] {
  if (operand.kind === 'typed') return [groupDigits(operand.text)];
  return writeNotation(
    operand.kind === 'percentage' ? notationAfter('percent', operand.rate) : operand.notation,
  );
}

function writeJoint(joint: Joint | null, right: Operand | null): string {
  return joint
    ? `${closesBracket(joint, right) ? ')' : ''} ${OPERATOR_SIGNS[joint.operator]} `
    : '';
}

/** The operands after the first `skipped` and up to `last`, each with the operator before it. */
export function writeLinks(last: Link, skipped: number): Piece[] {
  const pieces: Piece[] = [];
  for (let link: Link | undefined = last; link && link.count > skipped; link = link.joint?.left) {
    const operand = link.operand.kind === 'typed' ? normalized(link.operand) : link.operand;
    pieces.unshift(writeJoint(link.joint, operand), ...writeOperand(operand));
  }
  return merged(pieces);
}

function writeEntry({ entry }: Draft): Piece[] {
  if (entry.kind === 'none') return [];
  return entry.kind === 'sign' ? [MINUS] : writeOperand(entry);
}

function writeDraft(draft: Draft, entry: Piece[] = writeEntry(draft)): WrittenExpression {
  const { pending } = draft;
  const operand = operandIn(draft);
  const joint = writeJoint(pending, operand);
  return {
    brackets: pending ? pending.left.brackets + Number(closesBracket(pending, operand)) : 0,
    settled: pending?.left ?? null,
    tail: merged(entry.length > 0 ? [joint, ...entry] : [joint.trimEnd()]),
  };
}

function writeFailed({ before, cause }: Failed): WrittenExpression {
  const draft = draftOf(before);
  const operand = operandIn(draft);
  if (cause.type !== 'function' || !operand || operand.kind === 'percentage')
    return writeDraft(draft);
  return writeDraft(draft, writeNotation(notationAfter(cause.name, operand)));
}

export function writeExpression(calculation: Calculation): WrittenExpression {
  if (calculation.phase === 'draft') return writeDraft(calculation);
  if (calculation.phase === 'failed') return writeFailed(calculation);
  const { last, result } = calculation;
  return { brackets: last.brackets, settled: last, tail: [` ${equalitySign(result.amount)}`] };
}
