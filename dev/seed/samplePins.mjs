import {
  createMapPerson,
  offsetPosition,
  SAMPLE_POSITION,
  writePresence,
} from './mapPresence.mjs';

const PEOPLE = [
  {
    displayName: 'Naomi Adeyemi',
    churchName: 'Grace Chapel',
    eastKm: -5,
    northKm: 5,
  },
  {
    displayName: 'Peter Lindqvist',
    churchName: 'St. Mark’s',
    eastKm: 5,
    northKm: -5,
  },
  {
    displayName: 'Esther Park',
    churchName: 'Grace Chapel',
    eastKm: 5,
    northKm: -5,
  },
  {
    displayName: 'Tomás Rivera',
    churchName: 'Iglesia El Camino',
    eastKm: 5,
    northKm: -5,
  },
  {displayName: 'Abigail Moore', eastKm: -10, northKm: -5},
  {
    displayName: 'Samuel Tesfaye',
    churchName: 'Riverside Baptist',
    eastKm: 4,
    northKm: 10,
  },
  {
    displayName: 'Clara Jensen',
    churchName: 'St. Mark’s',
    eastKm: 4,
    northKm: 10,
  },
  {
    displayName: 'Isaac Mensah',
    churchName: 'Grace Chapel',
    eastKm: -4,
    northKm: -10,
  },
  {displayName: 'Phoebe Grant', cityName: 'Olathe', eastKm: -22, northKm: -32},
];

/** Turns Nearby on for `userId` at `position`, and resolves the IDs of the people placed around it. */
export async function seedSamplePins({userId, position = SAMPLE_POSITION}) {
  await writePresence({
    userId,
    position,
    visibility: 'friends',
    churchName: 'Grace Chapel',
  });
  return Promise.all(
    PEOPLE.map((person) =>
      createMapPerson({...person, position: offsetPosition(position, person)}),
    ),
  );
}
