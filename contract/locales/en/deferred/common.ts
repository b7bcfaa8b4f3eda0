export const common = {
  cancel: 'Cancel',
  save: 'Save',
  saved: 'Saved',
  continue: 'Continue',
  delete: 'Delete',
  remove: 'Remove',
  choose: 'Choose',
};
