import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  reload: 'La foto no se cargó. Reintentar',
  unreadable: 'Esta foto no se puede mostrar',
  camera: {
    takePhoto: 'Tomar foto',
    chooseFromLibrary: 'Elegir de la galería',
    openSettings: 'Permitir la cámara en Ajustes',
    deniedTitle: 'El acceso a la cámara está desactivado',
    unavailableTitle: 'La cámara no está disponible',
    libraryInstead: 'Puedes usar una foto de tu galería.',
  },
  zoom: 'Acercar o alejar',
  field: {
    remove: 'Quitar la foto',
    removeTitle: '¿Quitar esta foto?',
    removeMessage: 'No podrás recuperarla, pero puedes tomar otra.',
    add: 'Añadir una foto',
    retake: 'Repetir',
    photoOf: 'Foto: {{label}}',
  },
  upload: {
    waiting: 'Se subirá con conexión',
    uploading: 'Subiendo',
    rejected: 'No se subió. Reintentar',
  },
  errors: {
    image_too_large: 'Esta imagen supera los 64 megapíxeles. Usa una más pequeña.',
    corrupt_file: 'Este archivo está dañado o protegido con contraseña. Usa otra copia.',
  },
};
