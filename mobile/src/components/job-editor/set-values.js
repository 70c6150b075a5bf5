/** Changes several fields as typing would, and checks them together once a save has been tried. */
export function setValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true });
  }
  if (form.formState.submitCount > 0) form.trigger();
}
