// Where the usage switch starts off. This list has had no legal review.

const eeaRegions = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK';
/** Parts of member states that have region codes of their own. */
const eeaTerritories = 'AX EA GF GP IC MF MQ RE YT';
const eeaLanguages = 'bg cs da de el es et fi fr ga hr hu is it lb lt lv mt nb nl nn no pl pt ro sk sl sv';

const regions = `${eeaRegions} ${eeaTerritories} GB CH CN KR JP BR CA`.split(' ');
const languages = `${eeaLanguages} zh ja ko`.split(' ');

export function startsSwitchedOn({ language, region }: { language: string; region: string | null }): boolean {
  // A code such as 150, for Europe, names no country, and ZZ stands for an unknown one.
  const country = region?.toUpperCase().match(/^(?!ZZ)[A-Z]{2}$/)?.[0];
  return country !== undefined && !regions.includes(country) && !languages.includes(language.toLowerCase());
}
