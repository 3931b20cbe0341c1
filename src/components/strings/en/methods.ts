/** Measuring without a gauge. */
export const methods = {
  bar: {
    find: 'Find a marker on the tire’s shoulder: TWI, a triangle or the maker’s logo. The bars cross the grooves in line with it.',
    findDrawing:
      'A marker on the shoulder of the tire, in line with a row of wear bars across the grooves.',
    lowest: 'Use the lowest bar. Some tires have a second, higher one.',
    flush: 'Flush',
    above: 'Above',
    flushDrawing: 'A groove whose wear bar is level with the tread.',
    aboveDrawing: 'A groove whose tread stands clearly above the wear bar.',
    height: 'A wear bar is about {{depth}} high.',
    question: 'Is the tread flush with the bar?',
  },
  outcome: {
    shows: '{{landmark}} shows',
    partly: '{{landmark}} is partly hidden',
    covered: '{{landmark}} is hidden',
    flush: 'tread flush with the bar',
    above: 'tread above the bar',
    replace: 'replace',
    keep: 'no need to replace',
    unclear: 'unclear',
  },
  coin: {
    choose: 'Choose a coin',
    change: 'Change coin. Now: {{coin}}',
    drawing: 'The {{coin}} standing in a groove, with {{landmark}} picked out.',
    key: 'Yellow marks what to look for.',
    source: 'Source',
    depth: 'This tests for about {{depths}}.',
    noFigure: 'Tells only whether to replace, with no mm figure.',
    unclearIgnored: 'That answer is unclear, so the earlier reading stands.',
  },
  coins: {
    'us-penny': {
      name: 'US penny',
      landmark: 'the top of Lincoln’s head',
      how: 'Stand it in the groove with Lincoln facing you, head down.',
      questions: ['Can you see all of Lincoln’s head?'],
    },
    'us-quarter': {
      name: 'US quarter',
      landmark: 'the top of Washington’s head',
      how: 'Stand it in the groove with Washington facing you, head down. Use one from before 2022, on which he looks left.',
      questions: ['Can you see all of Washington’s head?'],
    },
    'eur-1': {
      name: '1 euro',
      landmark: 'the gold ring',
      how: 'Stand it in the groove, any way up. Look at the gold ring where it meets the tread.',
      questions: ['Does any of the gold ring show at the bottom?'],
    },
    'gbp-20p': {
      name: 'UK 20p',
      landmark: 'the outer band',
      how: 'Stand it in the groove, any way up. Its raised outer band is wider than the legal minimum it is often said to mark.',
      questions: ['Does any of the outer band show at the bottom?'],
    },
    'jpy-5': {
      name: '5 yen',
      landmark: '五円',
      how: 'Stand it upright in the groove, with 五円 facing you at the bottom.',
      questions: ['Can you see all of 五円?', 'Can you see the middle bar of 五?'],
    },
    'jpy-100': {
      name: '100 yen',
      landmark: 'the 1',
      how: 'With the 100 facing you, turn it so that the 1 goes in first. This test is meant for studless winter tires, which are about half worn at its depth.',
      questions: ['Can you see any of the 1?'],
    },
    'krw-100': {
      name: 'Korean 100 won',
      landmark: 'the hat',
      how: 'Stand it in the groove with the portrait facing you, hat down. Sources disagree on how much of the hat may show.',
      questions: ['Can you see the whole hat?', 'Is half or more of the hat hidden?'],
    },
    'brl-1': {
      name: 'Brazilian 1 real',
      landmark: 'the gold ring',
      how: 'Stand it in the groove, any way up. Look at the gold ring where it meets the tread.',
      questions: [
        'Does any of the gold ring show at the bottom?',
        'Has the tread worn down to the wear bar (TWI)?',
      ],
    },
  },
  photo: {
    how: 'Stand the coin face-on against the near wall of the groove. Hold the phone level with the tread, about 25 cm (10 in) away.',
    howDrawing: 'A phone held level with the tread, facing a coin that stands in a groove.',
    caveat:
      'The camera does not judge the tire. A coin that tilts, or misses the bottom of the groove, makes the result wrong.',
    open: 'Open camera',
    again: 'New photo',
    denied:
      'Wearline is not allowed to use the camera. Allow it in your phone’s settings, or use a coin, the wear bars or a gauge.',
    noCamera: 'No camera is available. Use a coin, the wear bars or a gauge.',
    light: 'Light',
    timer: '{{seconds}} s timer',
    cancelTimer: 'Cancel timer',
    take: 'Take photo',
    failed: 'The photo could not be taken. Try again.',
    retake: 'Retake',
    canvas: 'Your photo. Touch it to place a point, and drag to adjust.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    pointToMove: 'Point to move',
    point: {
      rimTop: { name: '1 Top', ask: 'Tap the top of the coin’s rim.' },
      rimBottom: {
        name: '2 Bottom',
        ask: 'Tap where the bottom of the rim is, hidden in the groove.',
      },
      grooveBottom: {
        name: '3 Groove',
        ask: 'Drag point 2 until the outline fits the coin. Then tap the groove bottom, which for a seated coin is the same place.',
      },
      tread: { name: '4 Tread', ask: 'Tap the tread surface where it crosses the coin.' },
    },
    seated: 'It is at the rim bottom',
    adjust: 'Drag any point to adjust it. Fitting point 2 closely narrows the range.',
    refused: {
      'small-coin':
        'The coin was too small on screen. Drag point 2 until the outline fits its rim, or retake from closer.',
      'not-seated':
        'The groove bottom is too far from the rim bottom. Move point 3 onto point 2, or seat the coin and retake.',
      'too-far-aside': 'The tread point is too far to the side. Move point 4 closer to the coin.',
      'too-deep':
        'The tread point is above the middle of the coin. Move point 4 down to the tread surface.',
      negative: 'The tread point is under the groove bottom. Move point 4 up to the tread surface.',
    },
    use: 'Use this reading',
    notKept: 'The photo could not be stored. Try again, or keep just the reading.',
    useWithout: 'Keep just the reading',
  },
} as const;
