import { readJson } from './files.js';

export const rules = readJson('data/gazetteerRules.json');

/** Returns the items of a rule, which is stored as lines of comma-separated items. */
export const readRuleSet = name => new Set(rules[name].join(', ').split(', '));

export const removeDiacritics = text =>
  text.normalize('NFKD').replace(/\p{M}/gu, '');
