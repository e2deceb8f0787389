import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostalTable } from '../../hooks/usePostalTable.js';
import { Button } from '../Button.js';

/** The offer ends once the user edits the address. */
function MatchButtons({ matches, address, onChangeAddress }) {
  const { t } = useTranslation('fields');
  const [initialAddress] = useState(address);
  if (address !== initialAddress || matches.some((match) => address.startsWith(match))) {
    return null;
  }
  return matches.map((match) => (
    <Button
      key={match}
      label={t('useAddress', { address: match })}
      icon="map-pin"
      variant="secondary"
      isCompact
      alignSelf="flex-start"
      onPress={() => onChangeAddress(match)}
    />
  ));
}

/**
 * Fills in the start of an address from a postal code that the user is typing. An address that the user wrote is
 * never overwritten: the match is offered as a button instead, as are the matches of an ambiguous code.
 *
 * @param {{ postalCode: string, address: string, onChangeAddress: (address: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function AddressLookup({ postalCode, address, onChangeAddress }) {
  const { data: postalTable } = usePostalTable();
  const lastMatchRef = useRef('');
  const { value: digits } = normalizeValue({ type: 'postalCode' }, postalCode);
  const entries = digits && postalTable ? postalTable.findAddresses(digits) : [];
  const matches = entries.map(({ prefecture, city, town }) => prefecture + city + town);
  const onlyMatch = matches.length === 1 ? matches[0] : null;

  useEffect(() => {
    if (onlyMatch && onlyMatch !== lastMatchRef.current) {
      const isReplaceable = address === '' || address === lastMatchRef.current;
      lastMatchRef.current = onlyMatch;
      if (isReplaceable) {
        onChangeAddress(onlyMatch);
      }
    }
  }, [onlyMatch, address, onChangeAddress]);

  return <MatchButtons key={digits} matches={matches} address={address} onChangeAddress={onChangeAddress} />;
}
