import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  title: 'Ideas',
  nextBestActions: 'Próximas acciones',
  talkAbout: 'Temas para hablar',
  seeAllLabel: 'Ver todas las ideas',
  score: 'Puntaje\u00a0{{score}}',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  codes: {
    lapse_risk: 'En riesgo',
    reorder_late: 'Pedido atrasado',
    new_placement: 'Nueva colocación',
    lost_placement: 'Colocación perdida',
    shelf_share_falling: 'Cuota de estante',
    visit_overdue: 'Visita atrasada',
    objective_ending: 'Objetivo por vencer',
  },
  lapse_risk: {
    action: 'Contacta antes de que dejen de comprar',
    reason:
      'Compran {{cases}} al mes, más o menos cada {{interval}}, pero no pidieron nada en los {{idle}} hasta el {{throughDate}}. La probabilidad de que no pidan en los próximos 60 días es del {{risk}}.',
    summary: 'Sin pedidos en {{idle}}',
  },
  reorder_late: {
    action: 'Toma un pedido de {{product}}',
    reason:
      'Piden más o menos cada {{interval}}. El último pedido fue de {{cases}} el {{orderDate}}, y nada más en los {{idle}} hasta el {{throughDate}}.',
    summary: '{{delay}} de atraso',
  },
  lost_placement: {
    action: 'Recupera {{product}}',
    reason:
      'Compraban {{cases}} al mes hasta el {{orderDate}}, y nada más en los {{idle}} hasta el {{throughDate}}.',
    summary: 'Último pedido el {{orderDate}}',
  },
  new_placement: {
    action: 'Ofrece {{product}}',
    reason:
      'Lo compran {{buyerCount}} de las {{peerCount}} cuentas más parecidas, cerca de {{cases}} al mes cada una.',
    summary: 'Lo compran {{buyerCount}} de {{peerCount}} cuentas parecidas',
  },
  shelf_share_falling: {
    action: 'Recupera frentes de {{brand}}',
    reason:
      'Bajó de {{previousFacings}} frentes a {{facings}} desde el {{date}}. La cuota de estante pasó del {{previousShare}} al {{share}}.',
    summary: 'De {{previousFacings}} frentes a {{facings}} desde el {{date}}',
  },
  visit_overdue: {
    action: 'Programa una visita',
    reason:
      'La última visita fue hace {{idle}}. Las cuentas de nivel {{tier}} se visitan cada {{interval}}.',
    summary: 'Última visita hace {{idle}}',
  },
  objective_ending: {
    action: '{{title}}',
    reason: 'Este objetivo termina el {{date}} y aún no se ha cumplido aquí.',
    summary: 'El objetivo termina el {{date}}',
  },
  notifications: {
    lapse_risk: {
      title: '{{accountName}} podría dejar de comprar',
      body: 'Sin pedidos desde el {{lastOrderDate}}.',
    },
    reorder_late: {
      title: '{{accountName}} tiene un pedido atrasado',
      body: 'Pidió {{productName}} por última vez el {{lastOrderDate}}.',
    },
    new_placement: {
      title: 'Ofrece {{productName}} en {{accountName}}',
      body: 'Lo compran {{peerBuyerCount}} de las {{peerCount}} cuentas más parecidas.',
    },
    lost_placement: {
      title: '{{accountName}} dejó de pedir {{productName}}',
      body: 'Lo pidió por última vez el {{lastOrderDate}}.',
    },
    shelf_share_falling: {
      title: '{{brand}} perdió frentes en {{accountName}}',
      body: 'Bajó de {{previousFacings}} a {{facings}} desde el {{previousDate}}.',
    },
    visit_overdue: {
      title: '{{accountName}} tiene una visita atrasada',
      body: 'La última visita fue el {{lastVisitDate}}.',
    },
    objective_ending: {
      title: 'Queda un objetivo abierto en {{accountName}}',
      body: '{{objectiveTitle}} termina el {{endDate}}.',
    },
  },
  actions: {
    addToPlan: 'Planificar',
    done: 'Hecho',
    dismiss: 'Omitir',
    reopen: 'Reabrir',
    openAccount: 'Abrir cuenta',
    label: '{{verb}}: {{action}}',
  },
  updated: {
    new: 'Idea reabierta.',
    done: 'Marcada como hecha.',
    dismissed: 'Omitida. Solo vuelve si cambian los datos.',
  },
  updateFailed: 'No se guardó. Inténtalo de nuevo.',
  updateOffline: 'No se guardó. Inténtalo cuando tengas señal.',
  updateGone: 'Esta idea ya no aplica.',
  resolved: { done: 'Hecha el {{date}}', dismissed: 'Omitida el {{date}}' },
  filters: {
    myAccounts: 'Mis cuentas',
    market: 'Mercado',
    statuses: { done: 'Hechas', dismissed: 'Omitidas' },
  },
  empty: {
    title: 'Las ideas aparecen tras tus primeras visitas',
    message:
      'Cada noche, Caskline revisa las visitas, las fotos de estantes y las ventas, y sugiere qué hacer.',
    action: 'Ir a cuentas',
    filteredTitle: 'Nada por aquí ahora',
    filteredMessage: 'Ninguna idea coincide con estos filtros.',
    showAll: 'Ver todas las ideas',
    accountTitle: 'Nada requiere atención aquí',
    accountMessage:
      'Las ideas se actualizan cada noche, tras cada visita y cuando llegan ventas nuevas.',
  },
  offlineMessage:
    'Tus cuentas, tu plan y tus visitas siguen funcionando. Las ideas se cargan cuando tengas señal.',
};
