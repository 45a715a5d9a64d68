import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Perfil',

  email: 'Correo',
  organization: 'Organización',
  markets: 'Mercados',
  admin: 'Administración',
  preferences: 'Preferencias',
  language: 'Idioma',
  languages: { en: 'English', es: 'Español' },
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  security: 'Seguridad y sincronización',
  changePassword: 'Cambiar contraseña',
  lockAfter: 'La app se bloquea tras {{duration}} sin uso.',
  pendingChanges: 'Cambios pendientes',
  pendingCount_one: '{{count}} cambio espera a sincronizarse.',
  pendingCount_other: '{{count}} cambios esperan a sincronizarse.',
  allSynced: 'Todo está sincronizado.',
  version: 'Caskline {{version}}',
};
