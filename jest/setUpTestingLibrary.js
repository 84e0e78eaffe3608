import {configure} from '@testing-library/react-native';

// findBy* and waitFor include round trips to the emulators.
configure({asyncUtilTimeout: 10_000});
