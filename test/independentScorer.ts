// Scores dice from the rules of the games. It imports nothing from src, so it can check the tables.

const FACES = [1, 2, 3, 4, 5, 6];

const sumDice = (dice) => dice.reduce((sum, die) => sum + die, 0);

const toDescendingDigits = (dice) => [...dice].sort((first, second) => second - first).join("");

/** Scores the dice that pattern captures in its named groups. The highest faces match first. */
const scoreCapturedDice = (pattern) => (dice) => {
  const groups = toDescendingDigits(dice).match(pattern)?.groups ?? {};
  return sumDice([...Object.values(groups).join("")].map(Number));
};

const scoreAllDice = (pattern) => (dice) =>
  pattern.test(toDescendingDigits(dice)) ? sumDice(dice) : 0;

const scoreFixedPoints = (pattern, points) => (dice) =>
  pattern.test(toDescendingDigits(dice)) ? points : 0;

const scoreFace = (face) => (dice) => sumDice(dice.filter((die) => die === face));

const FULL_HOUSE = /^(.)\1\1(?!\1)(.)\2$|^(.)\3(?!\3)(.)\4\4$/;
const FIVE_OF_A_KIND = /(.)\1{4}/;

const UPPER_SCORERS = {
  ones: scoreFace(1),
  twos: scoreFace(2),
  threes: scoreFace(3),
  fours: scoreFace(4),
  fives: scoreFace(5),
  sixes: scoreFace(6),
};

const SCORERS = {
  classic: {
    ...UPPER_SCORERS,
    threeOfAKind: scoreAllDice(/(.)\1{2}/),
    fourOfAKind: scoreAllDice(/(.)\1{3}/),
    fullHouse: scoreFixedPoints(FULL_HOUSE, 25),
    smallStraight: scoreFixedPoints(/43+2+1|54+3+2|65+4+3/, 30),
    largeStraight: scoreFixedPoints(/54321|65432/, 40),
    fiveOfAKind: scoreFixedPoints(FIVE_OF_A_KIND, 50),
    chance: sumDice,
  },
  scandinavian: {
    ...UPPER_SCORERS,
    onePair: scoreCapturedDice(/(?<pair>(.)\2)/),
    twoPairs: scoreCapturedDice(/(?<highPair>(.)\2).?(?!\2)(?<lowPair>(.)\4)/),
    threeOfAKind: scoreCapturedDice(/(?<triple>(.)\2{2})/),
    fourOfAKind: scoreCapturedDice(/(?<quadruple>(.)\2{3})/),
    smallStraight: scoreFixedPoints(/54321/, 15),
    largeStraight: scoreFixedPoints(/65432/, 20),
    fullHouse: scoreAllDice(FULL_HOUSE),
    chance: sumDice,
    fiveOfAKind: scoreFixedPoints(FIVE_OF_A_KIND, 50),
  },
  yacht: {
    ...UPPER_SCORERS,
    fullHouse: scoreAllDice(FULL_HOUSE),
    fourOfAKind: scoreCapturedDice(/(?<quadruple>(.)\2{3})/),
    littleStraight: scoreFixedPoints(/54321/, 30),
    bigStraight: scoreFixedPoints(/65432/, 30),
    choice: sumDice,
    yacht: scoreFixedPoints(FIVE_OF_A_KIND, 50),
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
