const DIRECTORY = {id: 'directory', url: 'https://findahelpline.com'};

const HELPLINES = [
  {
    id: 'lifeline988',
    topic: 'selfHarm',
    regions: ['US', 'CA'],
    phoneNumber: '988',
  },
  {
    id: 'samaritans',
    topic: 'selfHarm',
    regions: ['GB', 'IE'],
    phoneNumber: '116 123',
  },
  {
    id: 'lifelineAustralia',
    topic: 'selfHarm',
    regions: ['AU'],
    phoneNumber: '13 11 14',
  },
  {
    id: 'domesticViolence',
    topic: 'abuse',
    regions: ['US'],
    phoneNumber: '1-800-799-7233',
  },
  {
    id: 'domesticAbuse',
    topic: 'abuse',
    regions: ['GB'],
    phoneNumber: '0808 2000 247',
  },
  {id: 'respect', topic: 'abuse', regions: ['AU'], phoneNumber: '1800 737 732'},
];

/** Returns `{id, url, phoneNumber}` for `topics` in the region of `languageTag`, then a worldwide directory. */
export function listHelplines({topics, languageTag}) {
  const region = languageTag.split('-').find((tag) => /^[A-Z]{2}$/.test(tag));
  return HELPLINES.filter(
    ({topic, regions}) => topics.includes(topic) && regions.includes(region),
  )
    .map(({id, phoneNumber}) => ({
      id,
      phoneNumber,
      url: `tel:${phoneNumber.replace(/\D/g, '')}`,
    }))
    .concat(DIRECTORY);
}
