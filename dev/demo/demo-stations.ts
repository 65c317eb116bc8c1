/** The bait stations of the distribution center, in the order of the inspection route. */
export const STATION_LOCATIONS = [
  'Portaria 1',
  'Portaria 2',
  'Estacionamento',
  'Muro norte',
  'Casa de bombas',
  'Doca 1',
  'Doca 2',
  'Doca 3',
  'Área de paletes',
  'Central de resíduos',
  'Compactador',
  'Muro leste',
  'Subestação',
  'Oficina',
  'Refeitório (externo)',
  'Vestiários (externo)',
  'Muro sul',
  'Galeria pluvial',
  'Jardim',
  'Recepção (externo)',
];

const WASTE_AREA_INDEX = STATION_LOCATIONS.indexOf('Central de resíduos');
const STORM_DRAIN_INDEX = STATION_LOCATIONS.indexOf('Galeria pluvial');

/** Spread of the infestation by months before today: it recedes, with one relapse. */
const SPREAD_BY_MONTHS_AGO = [0, 1, 1, 2, 3, 2, 1, 2, 3, 3, 4, 5, 6];

/** Activity level (0 to 2), highest at the waste area and, less so, at the storm drain. */
export function getStationActivity(stationIndex: number, monthsAgo: number): number {
  const distance = Math.min(
    Math.abs(stationIndex - WASTE_AREA_INDEX),
    2 * Math.abs(stationIndex - STORM_DRAIN_INDEX) + 1,
  );
  const intensity = (SPREAD_BY_MONTHS_AGO[monthsAgo] ?? 0) - distance;
  return Math.min(2, Math.max(0, Math.ceil(intensity / 2)));
}
