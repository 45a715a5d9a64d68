import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  passwordHint: 'Usa al menos {{count}} caracteres.',
  backToSignIn: 'Volver a iniciar sesión',
  storageError: 'No se pudieron leer los datos de este dispositivo. No se cambió ni se borró nada.',
  brand: {
    tagline: 'Cada cuenta, visita y estante en un solo lugar.',
    offline: 'Planifica, visita y toma notas, con o sin señal',
    shelf: 'Convierte una foto del estante en frentes y participación',
    insights: 'Conoce la siguiente mejor acción en cada cuenta',
  },
  signIn: {
    title: 'Hola de nuevo',
    subtitle: 'Inicia sesión con tu correo de trabajo.',
    submit: 'Iniciar sesión',
  },
  lock: {
    title: 'Sesión bloqueada',
    subtitle: 'Escribe tu contraseña para continuar donde estabas. Tu trabajo está guardado.',
    submit: 'Desbloquear',
  },
  forgotPassword: {
    link: '¿Olvidaste tu contraseña?',
    title: 'Restablece tu contraseña',
    message: 'Te enviaremos un enlace para elegir una nueva.',
    submit: 'Enviar enlace',
    sentTitle: 'Revisa tu correo',
    sentMessage: 'Si {{email}} tiene una cuenta, el enlace va en camino.',
  },
  invitation: {
    title: 'Únete a tu equipo',
    subtitle: 'Elige una contraseña para terminar de configurar tu cuenta.',
    submit: 'Aceptar invitación',
  },
  reset: {
    title: 'Elige una nueva contraseña',
    subtitle: 'Tus otros dispositivos te la pedirán.',
    submit: 'Guardar contraseña',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    currentPassword: 'Contraseña actual',
    otherDevices: 'Tus otros dispositivos te pedirán la nueva contraseña.',
    submit: 'Guardar contraseña',
    saved: 'Contraseña cambiada',
  },
  signOut: {
    title_one: '{{count}} cambio no se ha sincronizado',
    title_other: '{{count}} cambios no se han sincronizado',
    message_one:
      'Se queda en este dispositivo y se sincroniza la próxima vez que inicies sesión aquí.',
    message_other:
      'Se quedan en este dispositivo y se sincronizan la próxima vez que inicies sesión aquí.',
    confirm: 'Cerrar sesión igual',
  },
  update: {
    requiredTitle: 'Actualización necesaria',
    requiredMessage:
      'Esta versión de Caskline ya no es compatible. Tu trabajo sin sincronizar se queda en este dispositivo.',
    versions: 'Tienes la {{current}}. Necesitas la {{required}} o posterior.',
    available: 'La versión {{version}} está disponible',
    install: 'Actualizar',
    dismiss: 'Descartar actualización',
  },
  crash: {
    title: 'Algo salió mal',
    message: 'Tu trabajo guardado y tus borradores están a salvo.',
    restart: 'Volver a la app',
  },
  validation: {
    passwordRequired: 'Escribe tu contraseña.',
    passwordTooShort: 'Usa al menos 8 caracteres.',
  },
  errors: {
    invalid_credentials: 'El correo o la contraseña no son correctos.',
    wrong_password: 'La contraseña no es correcta.',
    suspended: 'Cuenta suspendida, contacta a tu administrador',
    invalid_link: 'Este enlace venció o ya se usó. Pide uno nuevo.',
    unlock_needs_connection: 'Conéctate a internet para desbloquear. Tu trabajo está guardado.',
    sign_in_required: 'Inicia sesión de nuevo para continuar.',
    session_expired: 'Inicia sesión de nuevo para continuar.',
  },
};
