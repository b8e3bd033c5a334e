const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_YARD = 0.9144;

interface Unit {
  symbol: string;
  meters: number;
}

interface UnitSystem {
  shortUnit: Unit;
  longUnit: Unit;
  /** The value in `shortUnit` from which `longUnit` is used. */
  shortUnitLimit: number;
}

const MILE: Unit = { symbol: 'mi', meters: METERS_PER_MILE };

const METRIC_UNITS: UnitSystem = {
  shortUnit: { symbol: 'm', meters: 1 },
  longUnit: { symbol: 'km', meters: 1000 },
  shortUnitLimit: 1000,
};

const UNITS_BY_REGION: Record<string, UnitSystem> = {
  US: { shortUnit: { symbol: 'ft', meters: METERS_PER_FOOT }, longUnit: MILE, shortUnitLimit: 530 },
  GB: { shortUnit: { symbol: 'yd', meters: METERS_PER_YARD }, longUnit: MILE, shortUnitLimit: 530 },
};

/** Returns a function that formats a distance in the units and digits of the BCP 47 `locale`. */
export function createDistanceFormatter(locale: string): (meters: number) => string {
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1] ?? '';
  const { shortUnit, longUnit, shortUnitLimit } = UNITS_BY_REGION[region] ?? METRIC_UNITS;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  return meters => {
    const shortValue = Math.max(10, Math.round(meters / shortUnit.meters / 10) * 10);
    if (shortValue < shortUnitLimit) {
      return `${numberFormat.format(shortValue)} ${shortUnit.symbol}`;
    }
    const longValue = meters / longUnit.meters;
    const roundedValue = longValue < 10 ? longValue : Math.round(longValue);
    return `${numberFormat.format(roundedValue)} ${longUnit.symbol}`;
  };
}

/** Formats a distance in meters for the device's locale: "850 m", "1.2 km", "0.7 mi". */
export const formatDistance = createDistanceFormatter(
  new Intl.NumberFormat().resolvedOptions().locale,
);
