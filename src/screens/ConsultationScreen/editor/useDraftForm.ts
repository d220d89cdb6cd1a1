import { yupResolver } from '@hookform/resolvers/yup';
import { DRAFT_FIELDS, draftFieldsSchema, LIMITS, measurementInputsSchema, type DraftFields } from '@sorrel/domain';
import { useLayoutEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { DraftEditor } from '../../../offline/drafts/DraftEditor';

const resolver = yupResolver(draftFieldsSchema.concat(measurementInputsSchema));

/** Returns a form that has the same values as `editor`. Its errors block signing and never block saving. */
export function useDraftForm(editor: DraftEditor): UseFormReturn<DraftFields> {
  const form = useForm<DraftFields>({ defaultValues: editor.fields.get(), resolver, mode: 'onTouched' });

  useLayoutEffect(() => {
    function copyEditorFields() {
      const fields = editor.fields.get();
      for (const name of DRAFT_FIELDS) {
        // Text that the server would refuse is reported at once, without waiting for the field to lose the focus.
        const isOverLimit = fields[name].length > LIMITS.clinicalTextLength;
        if (fields[name] === form.getValues(name) && !isOverLimit) continue;
        const shouldValidate = isOverLimit || form.getFieldState(name).invalid;
        form.setValue(name, fields[name], { shouldValidate, shouldTouch: isOverLimit });
      }
    }

    copyEditorFields();
    const unsubscribeFromEditor = editor.fields.subscribe(copyEditorFields);
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const changedField = DRAFT_FIELDS.find((field) => field === name);
        if (changedField) editor.changeFields({ [changedField]: values[changedField] });
      },
    });
    return () => {
      unsubscribeFromEditor();
      unsubscribeFromForm();
    };
  }, [editor, form]);

  return form;
}
