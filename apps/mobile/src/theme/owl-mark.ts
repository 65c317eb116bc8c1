const SUBPATHS = {
  crown: 'M50 1C67 1 81 6 88.5 17.5C78 8 59 9.5 50 25C41 9.5 22 8 11.5 17.5C19 6 33 1 50 1Z',
  facialDisc:
    'M50 54C51 33 57 16.5 72 16.5C87 16.5 96 30 96 47C96 72 75 90 50 99C25 90 4 72 4 47C4 30 13 16.5 28 16.5C43 16.5 49 33 50 54Z',
  rightEye:
    'M58 60.5C61 56.5 61.6 53 62.4 49.5C63.5 44.6 66.8 41.5 71.5 41.5C76.5 41.5 80 45.2 80 49.8C80 54.6 76.3 57.8 71 58.2C66.5 58.5 62.5 58.5 58 60.5Z',
  leftEye:
    'M42 60.5C39 56.5 38.4 53 37.6 49.5C36.5 44.6 33.2 41.5 28.5 41.5C23.5 41.5 20 45.2 20 49.8C20 54.6 23.7 57.8 29 58.2C33.5 58.5 37.5 58.5 42 60.5Z',
  rightHighlight: 'M71.5 46.8a2.1 2.1 0 1 0 4.2 0a2.1 2.1 0 1 0 -4.2 0Z',
  leftHighlight: 'M29.1 46.8a2.1 2.1 0 1 0 4.2 0a2.1 2.1 0 1 0 -4.2 0Z',
  beak: 'M50 62C52 64.5 54.4 66.8 54.4 70C54.4 74.5 52.2 80.5 50 86C47.8 80.5 45.6 74.5 45.6 70C45.6 66.8 48 64.5 50 62Z',
};

export const OWL_MARK_VIEW_BOX = '0 0 100 100';

/** The barn owl's face. Fill it with the even-odd rule, which cuts out the eyes and the beak. */
export const OWL_MARK_PATH = Object.values(SUBPATHS).join('');
