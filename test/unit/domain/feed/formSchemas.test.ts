import {
  createNoteSchema,
  createSearchNameSchema,
} from '../../../../src/domain/feed/formSchemas';

describe('note', () => {
  const schema = createNoteSchema({ tooLong: 'tooLong' });

  it.each([
    [0, 'x', true],
    [2000, 'x', true],
    [2001, 'x', false],
    [2000, '🌋', true],
  ])('validates %i times "%s" as %s', (length, character, expected) => {
    expect(schema.isValidSync({ note: character.repeat(length) })).toBe(
      expected,
    );
  });
});

describe('search name', () => {
  const schema = createSearchNameSchema([{ name: 'Séismes Asie' }], {
    required: 'required',
    tooLong: 'tooLong',
    duplicate: 'duplicate',
  });

  it('trims the name and collapses its spaces', () => {
    expect(schema.validateSync({ name: '  Red   Sea ' }).name).toBe('Red Sea');
  });

  it('measures the name after trimming it', () => {
    expect(schema.isValidSync({ name: ` ${'x'.repeat(40)} ` })).toBe(true);
  });

  it.each([
    ['', 'required'],
    ['   ', 'required'],
    ['x'.repeat(41), 'tooLong'],
    [' SÉISMES  asie ', 'duplicate'],
    ['Se\u0301ismes Asie', 'duplicate'],
  ])('rejects "%s" as %s', (name, expectedMessage) => {
    expect(() => schema.validateSync({ name })).toThrow(expectedMessage);
  });
});
