import type { map as english } from '../en/map';

export const map: typeof english = {
  label: 'Mapa de cuentas',
  pin: '{{name}}, {{status}}',
  approximatePin: '{{name}}, {{status}}, posición aproximada',
  cluster_one: 'Grupo de {{count, number}} cuenta',
  cluster_other: 'Grupo de {{count, number}} cuentas',
  sharedPinTitle: 'Cuentas en este punto',
  approximate: 'Aproximada',
  myPosition: 'Ir a mi posición',
  showAll: 'Encuadrar todas las cuentas',
  noPosition: 'Tu posición no está disponible. Comprueba que la ubicación esté activada.',
  openSettings: 'Ajustes',
  unavailable: 'El mapa no está disponible ahora. Tus cuentas aparecen abajo.',
};
