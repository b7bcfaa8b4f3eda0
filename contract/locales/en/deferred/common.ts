export const common = {
  city: 'City',
  cancel: 'Cancel',
  save: 'Save',
  saved: 'Saved',
  continue: 'Continue',
  delete: 'Delete',
  remove: 'Remove',
  choose: 'Choose',
};
