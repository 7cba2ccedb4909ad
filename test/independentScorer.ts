// Scores dice from the rules of the games. It imports nothing from src, so it can check the tables.

const FACES = [1, 2, 3, 4, 5, 6];

function sumDice(dice) {
  return dice.reduce((sum, die) => sum + die, 0);
}

function countFace(dice, face) {
  return dice.filter((die) => die === face).length;
}

/** The faces that at least minCount of the dice show. */
function listRepeatedFaces(dice, minCount) {
  return FACES.filter((face) => countFace(dice, face) >= minCount);
}

function hasMatchingDice(dice, diceCount) {
  return listRepeatedFaces(dice, diceCount).length > 0;
}

function hasFaces(dice, faces) {
  return faces.every((face) => dice.includes(face));
}

function hasRunOfFour(dice) {
  return (
    hasFaces(dice, [1, 2, 3, 4]) || hasFaces(dice, [2, 3, 4, 5]) || hasFaces(dice, [3, 4, 5, 6])
  );
}

function hasRunOfFive(dice) {
  return hasFaces(dice, [1, 2, 3, 4, 5]) || hasFaces(dice, [2, 3, 4, 5, 6]);
}

function isFullHouse(dice) {
  const faceCounts = FACES.map((face) => countFace(dice, face));
  return faceCounts.includes(3) && faceCounts.includes(2);
}

function scoreFace(dice, face) {
  return face * countFace(dice, face);
}

/** The sum of the highest diceCount dice that show the same face, or 0 if there are none. */
function scoreMatchingDice(dice, diceCount) {
  const faces = listRepeatedFaces(dice, diceCount);
  return faces.length > 0 ? Math.max(...faces) * diceCount : 0;
}

function scoreTwoPairs(dice) {
  const faces = listRepeatedFaces(dice, 2);
  return faces.length === 2 ? 2 * faces[0] + 2 * faces[1] : 0;
}

const UPPER_SCORERS = {
  ones: (dice) => scoreFace(dice, 1),
  twos: (dice) => scoreFace(dice, 2),
  threes: (dice) => scoreFace(dice, 3),
  fours: (dice) => scoreFace(dice, 4),
  fives: (dice) => scoreFace(dice, 5),
  sixes: (dice) => scoreFace(dice, 6),
};

const SCORERS = {
  classic: {
    ...UPPER_SCORERS,
    threeOfAKind: (dice) => (hasMatchingDice(dice, 3) ? sumDice(dice) : 0),
    fourOfAKind: (dice) => (hasMatchingDice(dice, 4) ? sumDice(dice) : 0),
    fullHouse: (dice) => (isFullHouse(dice) ? 25 : 0),
    smallStraight: (dice) => (hasRunOfFour(dice) ? 30 : 0),
    largeStraight: (dice) => (hasRunOfFive(dice) ? 40 : 0),
    fiveOfAKind: (dice) => (hasMatchingDice(dice, 5) ? 50 : 0),
    chance: sumDice,
  },
  scandinavian: {
    ...UPPER_SCORERS,
    onePair: (dice) => scoreMatchingDice(dice, 2),
    twoPairs: scoreTwoPairs,
    threeOfAKind: (dice) => scoreMatchingDice(dice, 3),
    fourOfAKind: (dice) => scoreMatchingDice(dice, 4),
    smallStraight: (dice) => (hasFaces(dice, [1, 2, 3, 4, 5]) ? 15 : 0),
    largeStraight: (dice) => (hasFaces(dice, [2, 3, 4, 5, 6]) ? 20 : 0),
    fullHouse: (dice) => (isFullHouse(dice) ? sumDice(dice) : 0),
    chance: sumDice,
    fiveOfAKind: (dice) => (hasMatchingDice(dice, 5) ? 50 : 0),
  },
  yacht: {
    ...UPPER_SCORERS,
    fullHouse: (dice) => (isFullHouse(dice) ? sumDice(dice) : 0),
    fourOfAKind: (dice) => scoreMatchingDice(dice, 4),
    littleStraight: (dice) => (hasFaces(dice, [1, 2, 3, 4, 5]) ? 30 : 0),
    bigStraight: (dice) => (hasFaces(dice, [2, 3, 4, 5, 6]) ? 30 : 0),
    choice: sumDice,
    yacht: (dice) => (hasMatchingDice(dice, 5) ? 50 : 0),
  },
};

export function listBoxKeys(ruleSet) {
  return Object.keys(SCORERS[ruleSet]);
}

export function scoreDice(ruleSet, boxKey, dice) {
  return SCORERS[ruleSet][boxKey](dice);
}

/** Every ordered roll: 7,776 for five dice. */
export function listAllRolls(diceCount = 5) {
  if (diceCount === 0) return [[]];
  return listAllRolls(diceCount - 1).flatMap((roll) => FACES.map((face) => [...roll, face]));
}
