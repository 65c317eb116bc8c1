import { addMonths } from '@suindara/shared/formats/calendar-date';
import { addWorkdays } from '@suindara/shared/formats/week';

import type { ClientKey, SiteKey } from './demo-clients';
import type { MemberKey } from './demo-logins';
import type { TreatmentKey } from './demo-treatments';
import type { PhotoKey } from './media/photo-drawings';

export interface DemoVisit {
  date: string;
  time: string;
  technician: MemberKey;
  client: ClientKey;
  treatment: TreatmentKey;
  isCompleted: boolean;
  site?: SiteKey;
  assistant?: MemberKey;
  notes?: string;
  technicianNotes?: string;
  photos?: PhotoKey[];
  /** Set on the monitoring visits, whose station readings depend on it. */
  monthsAgo?: number;
}

export interface DemoPlan extends DemoVisit {
  intervalUnit: 'week' | 'month';
  intervalCount: number;
}

export type OrderKey =
  | 'scheduled'
  | 'repeatVisit'
  | 'inProgress'
  | 'completed'
  | 'cleaning'
  | 'cancelled'
  | 'overdue'
  | 'notPerformed'
  | 'oldCompleted'
  | 'corrected'
  | 'conflicted'
  | 'heldWork'
  | 'underWarranty'
  | 'warrantyReturn';

type VisitRow = [
  workdayOffset: number,
  time: string,
  technician: MemberKey,
  client: ClientKey,
  treatment: TreatmentKey,
];

const MONITORED_MONTH_COUNT = 12;

/** Fills the current week and the next, whichever weekday today is. */
const ROUTINE_VISITS: VisitRow[] = [
  [-6, '08:30', 'technicianA', 'gym', 'insects'],
  [-6, '14:00', 'technicianB', 'carrier', 'rodents'],
  [-5, '09:00', 'technicianA', 'hotel', 'insects'],
  [-5, '08:00', 'technicianB', 'nursingHome', 'waterTank'],
  [-4, '08:00', 'technicianA', 'supermarket', 'insectsAndRodents'],
  [-4, '10:00', 'technicianB', 'condominium', 'scorpions'],
  [-3, '08:00', 'technicianA', 'butcher', 'insectsAndRodents'],
  [-3, '14:30', 'technicianA', 'pharmacy', 'insects'],
  [-3, '09:00', 'technicianB', 'brewery', 'rodents'],
  [-2, '17:30', 'technicianA', 'school', 'scorpions'],
  [-1, '08:00', 'technicianA', 'restaurant', 'insects'],
  [1, '08:00', 'technicianA', 'supermarket', 'waterTank'],
  [1, '11:00', 'technicianA', 'nursingHome', 'insects'],
  [1, '15:00', 'technicianA', 'carrier', 'scorpions'],
  [1, '09:00', 'technicianB', 'hotel', 'rodents'],
  [1, '14:00', 'technicianB', 'gym', 'waterTank'],
  [2, '08:30', 'technicianA', 'condominium', 'insects'],
  [2, '13:30', 'technicianA', 'brewery', 'insects'],
  [2, '08:00', 'technicianB', 'butcher', 'waterTank'],
  [3, '09:00', 'technicianA', 'pharmacy', 'waterTank'],
  [3, '08:00', 'technicianB', 'carrier', 'termites'],
  [3, '17:30', 'technicianB', 'school', 'insects'],
  [4, '08:00', 'technicianA', 'clinic', 'rodents'],
  [4, '14:30', 'technicianA', 'bakery', 'waterTank'],
  [4, '10:00', 'technicianB', 'nursingHome', 'scorpions'],
  [5, '09:30', 'technicianA', 'gym', 'rodents'],
  [5, '08:00', 'technicianB', 'brewery', 'waterTank'],
  [5, '15:00', 'technicianB', 'pizzeria', 'rodents'],
  [6, '08:00', 'technicianA', 'hotel', 'termites'],
  [7, '09:00', 'technicianB', 'condominium', 'rodents'],
  [8, '08:30', 'technicianA', 'carrier', 'insects'],
];

export function buildVisit(
  today: string,
  [workdayOffset, time, technician, client, treatment]: VisitRow,
  overrides?: Partial<DemoVisit>,
): DemoVisit {
  const date = addWorkdays(today, workdayOffset);
  return { date, time, technician, client, treatment, isCompleted: date < today, ...overrides };
}

/** The visits that each show one status or feature. */
export function buildFeaturedVisits(today: string): Record<OrderKey, DemoVisit> {
  return {
    completed: buildVisit(today, [0, '08:00', 'technicianA', 'bakery', 'insectsAndRodents'], {
      isCompleted: true,
      photos: ['floorDrain', 'baitStation', 'glueBoard'],
      technicianNotes:
        'Ralo da área de produção sem tela. Recomendada a troca por modelo abre-fecha.',
    }),
    repeatVisit: buildVisit(today, [0, '10:00', 'technicianA', 'foodFactory', 'monitoring'], {
      site: 'distributionCenter',
    }),
    scheduled: buildVisit(today, [0, '14:00', 'technicianA', 'house', 'scorpions'], {
      notes: 'Cliente encontrou dois escorpiões na lavanderia. Há crianças na casa.',
    }),
    cleaning: buildVisit(today, [0, '07:30', 'technicianB', 'hotel', 'waterTank'], {
      isCompleted: true,
      photos: ['tankBefore', 'tankAfter'],
    }),
    inProgress: buildVisit(today, [0, '09:30', 'technicianB', 'supermarket', 'insects'], {
      site: 'secondStore',
    }),
    cancelled: buildVisit(today, [0, '15:30', 'technicianB', 'gym', 'scorpions']),
    overdue: buildVisit(today, [-2, '16:00', 'technicianB', 'clinic', 'insects'], {
      isCompleted: false,
    }),
    notPerformed: buildVisit(today, [-1, '11:30', 'technicianB', 'apartment', 'insects'], {
      isCompleted: false,
    }),
    conflicted: buildVisit(today, [-1, '09:00', 'technicianB', 'countryHouse', 'scorpions']),
    heldWork: buildVisit(today, [-2, '09:00', 'technicianB', 'pizzeria', 'insects']),
    corrected: buildVisit(today, [-2, '10:00', 'technicianA', 'nursingHome', 'rodents']),
    oldCompleted: buildVisit(today, [-297, '09:00', 'technicianB', 'townhouse', 'termites']),
    underWarranty: buildVisit(today, [-24, '15:00', 'technicianB', 'pizzeria', 'termites']),
    warrantyReturn: buildVisit(today, [2, '15:00', 'technicianB', 'pizzeria', 'termites'], {
      assistant: 'admin',
      notes: 'Retorno em garantia: novos túneis no batente do depósito.',
    }),
  };
}

export function listBackgroundVisits(today: string): DemoVisit[] {
  const { repeatVisit } = buildFeaturedVisits(today);
  const monitoringVisits = Array.from({ length: MONITORED_MONTH_COUNT }, (_, index): DemoVisit => {
    const monthsAgo = index + 1;
    // The latest visit is a colleague's, so today's technician repeats an order they cannot open.
    const technician = index % 4 === 0 ? 'technicianB' : 'technicianA';
    const date = addMonths(today, -monthsAgo);
    return { ...repeatVisit, date, technician, monthsAgo, isCompleted: true };
  });
  // A warranty that is about to end, a tank cleaning that is due soon and one that is late.
  const followUpVisits: VisitRow[] = [
    [-70, '07:00', 'technicianA', 'cafe', 'insects'],
    [-146, '07:00', 'technicianB', 'condominium', 'waterTank'],
    [-162, '13:00', 'technicianB', 'school', 'waterTank'],
  ];
  return [
    ...monitoringVisits,
    ...[...followUpVisits, ...ROUTINE_VISITS].map((row) => buildVisit(today, row)),
  ];
}

/** Each plan starts on its `date`. */
export function listDemoPlans(today: string): DemoPlan[] {
  const { repeatVisit, cleaning } = buildFeaturedVisits(today);
  return [
    { ...repeatVisit, date: addMonths(today, 1), intervalUnit: 'month', intervalCount: 1 },
    { ...cleaning, date: addMonths(today, 6), intervalUnit: 'month', intervalCount: 6 },
    {
      ...buildVisit(today, [11, '08:00', 'technicianA', 'restaurant', 'insects']),
      intervalUnit: 'week',
      intervalCount: 2,
    },
  ];
}
