import type { TFunction } from 'i18next';
import { joinCaption } from '../../i18n/formats';

/** Such as "Article 7 · Registration". */
export function formatArticleLabel(
  t: TFunction,
  { articleNo, title }: { articleNo: string; title?: string | null },
): string {
  return joinCaption(t('laws.article', { articleNo }), title);
}

/** Such as "Land Law, No. 04/NA". Law numbers repeat, so the title is always shown. */
export function formatLawLabel(
  t: TFunction,
  { lawTitle, lawNo }: { lawTitle: string; lawNo: string },
): string {
  return `${lawTitle}, ${t('laws.number', { lawNo })}`;
}
