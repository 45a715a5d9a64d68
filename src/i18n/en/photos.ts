export const photos = {
  reload: 'The photo did not load. Try again',
  unreadable: 'This photo cannot be shown',
  camera: {
    takePhoto: 'Take photo',
    chooseFromLibrary: 'Choose from library',
    openSettings: 'Allow the camera in Settings',
    deniedTitle: 'Camera access is off',
    unavailableTitle: 'The camera is not available',
    libraryInstead: 'You can use a photo from your library instead.',
  },
  zoom: 'Zoom in or out',
  field: {
    remove: 'Remove photo',
    removeTitle: 'Remove this photo?',
    removeMessage: 'You cannot get it back, but you can take another.',
    add: 'Add a photo',
    retake: 'Retake',
    photoOf: 'Photo: {{label}}',
  },
  upload: {
    waiting: 'Uploads when online',
    uploading: 'Uploading',
    rejected: 'Upload failed. Try again',
  },
  errors: {
    image_too_large: 'This image is over 64 megapixels. Use a smaller one.',
    corrupt_file: 'This file is damaged or protected by a password. Use another copy.',
  },
};
