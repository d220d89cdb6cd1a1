import { object, type InferType } from 'yup';
import { requiredText, textOrEmpty } from '../records/recordFields';
import { nameField } from '../requestFields';
import { draftFieldsSchema } from './consultationRequests';
import { CONSULTATION_TEXT_FIELDS, type ConsultationTextField } from './draftFields';

export type NoteTexts = Record<ConsultationTextField, string>;

export const noteTemplateSchema = object({
  id: requiredText,
  name: requiredText,
  reason: textOrEmpty,
  notes: textOrEmpty,
  assessment: textOrEmpty,
  planChanges: textOrEmpty,
});
export type NoteTemplate = InferType<typeof noteTemplateSchema>;

export const noteTemplateFieldsSchema = draftFieldsSchema.pick(CONSULTATION_TEXT_FIELDS).shape({ name: nameField });
export type NoteTemplateFields = InferType<typeof noteTemplateFieldsSchema>;

/** Returns `text` unchanged when it already contains `paragraph`. */
export function appendParagraph(text: string, paragraph: string): string {
  if (text.includes(paragraph.trim())) return text;
  return text.trim() === '' ? paragraph : `${text}\n\n${paragraph}`;
}

/** Appends each text of `template` to the same field of `texts`. `reason` is set only when it is blank. */
export function applyNoteTemplate(texts: NoteTexts, template: NoteTexts): NoteTexts {
  return {
    reason: texts.reason.trim() === '' ? template.reason : texts.reason,
    notes: appendParagraph(texts.notes, template.notes),
    assessment: appendParagraph(texts.assessment, template.assessment),
    planChanges: appendParagraph(texts.planChanges, template.planChanges),
  };
}

/** Appends a dictated `segment` to `text`, separated by a space unless `text` is empty or ends in whitespace. */
export function appendDictatedText(text: string, segment: string): string {
  return segment !== '' && /\S/.test(text.slice(-1)) ? `${text} ${segment}` : text + segment;
}
