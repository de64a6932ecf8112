import { foldText } from '../../src/utils/text';

export const buildArticleUrl = (domain: string, title: string): string =>
  `https://${domain}/news/${foldText(title).replace(/[^a-z0-9]+/g, '-')}`;
