import { useState } from "react";
import type { NameFieldError } from "../../components/NameField";
import { getLatestGames } from "../../game/history";
import {
  findByName,
  getLeastUsedColorIndex,
  MAX_PLAYERS,
  normalizeName,
  validateName,
} from "../../game/players";
import type { RuleSetId } from "../../game/ruleSets";
import type { Game } from "../../game/types";
import { useStoreState, useAppStore } from "../../store/hooks";
import { listFinishedGames } from "../../store/selectors";
import type { PlayerDraft } from "../../store/startActions";
import type { StoreState } from "../../store/state";

export interface GameDraft {
  ruleSet: RuleSetId;
  players: PlayerDraft[];
  typedName: string;
  error: NameFieldError | null;
  /** Whether leaving now would lose a name that the user typed. */
  hasUnsavedNames: boolean;
  setRuleSet(ruleSet: RuleSetId): void;
  setPlayers(players: PlayerDraft[]): void;
  setTypedName(typedName: string): void;
  /** Each of these returns the resulting players, or sets error and returns null. */
  addPlayer(name: string): PlayerDraft[] | null;
  addTypedPlayer(): PlayerDraft[] | null;
  completePlayers(): PlayerDraft[] | null;
}

function findLastGame(state: StoreState): Game | undefined {
  return state.currentGame ?? getLatestGames(listFinishedGames(state), 1)[0];
}

/** The form state of New game, which starts from the last game's rule set and players. */
export function useGameDraft(initialRuleSet?: RuleSetId): GameDraft {
  const store = useAppStore();
  const savedPlayers = useStoreState((state) => state.players);
  const [lastGame] = useState(() => findLastGame(store.getState()));
  const [ruleSet, setRuleSet] = useState(initialRuleSet ?? lastGame?.ruleSet ?? "classic");
  const [players, setPlayerList] = useState<PlayerDraft[]>(
    () =>
      lastGame?.playerIds.flatMap((id) => savedPlayers.filter((player) => player.id === id)) ?? []
  );
  const [typedName, setTypedText] = useState("");
  const [error, setError] = useState<NameFieldError | null>(null);

  const hasTypedName = normalizeName(typedName) !== "";

  function setPlayers(nextPlayers: PlayerDraft[]): void {
    setPlayerList(nextPlayers);
    setError(null);
  }

  function setTypedName(text: string): void {
    setTypedText(text);
    setError(null);
  }

  function addPlayer(name: string): PlayerDraft[] | null {
    const nameError =
      players.length >= MAX_PLAYERS ? "tooManyPlayers" : validateName(name, players);
    if (nameError) {
      setError(nameError);
      return null;
    }
    const player = findByName(savedPlayers, name) ?? {
      name: normalizeName(name),
      colorIndex: getLeastUsedColorIndex([...new Set([...savedPlayers, ...players])]),
    };
    const nextPlayers = [...players, player];
    setPlayers(nextPlayers);
    return nextPlayers;
  }

  function addTypedPlayer(): PlayerDraft[] | null {
    const nextPlayers = addPlayer(typedName);
    if (nextPlayers) setTypedText("");
    return nextPlayers;
  }

  function completePlayers(): PlayerDraft[] | null {
    if (hasTypedName) return addTypedPlayer();
    if (players.length > 0) return players;
    setError("noPlayers");
    return null;
  }

  return {
    ruleSet,
    players,
    typedName,
    error,
    hasUnsavedNames:
      hasTypedName || players.some((player) => !savedPlayers.some((saved) => saved === player)),
    setRuleSet,
    setPlayers,
    setTypedName,
    addPlayer,
    addTypedPlayer,
    completePlayers,
  };
}
