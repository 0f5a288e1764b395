import { useRef, useState } from "react";
import { getTeamTotal } from "../../functions/domain/balancing.js";
import { getTeamName } from "../../functions/domain/teams.js";
import DraggableMember from "./DraggableMember.js";
import TeamLayout from "./TeamLayout.js";

/** Teams whose members swap when one is dragged onto another, or when two are tapped. */
export default function TeamEditor({ draft: { teams, guests, ratingById, swapMembers } }) {
  const [selectedId, setSelectedId] = useState(null);
  const [draggedId, setDraggedId] = useState(null);
  const slotByIdRef = useRef(new Map());

  function swapIfOnOtherTeams(firstId, secondId) {
    const canSwap = getTeamName(teams, firstId) !== getTeamName(teams, secondId);
    if (canSwap) swapMembers(firstId, secondId);
    return canSwap;
  }

  function handlePress(id) {
    const isDone = id === selectedId || (selectedId !== null && swapIfOnOtherTeams(selectedId, id));
    setSelectedId(isDone ? null : id);
  }

  async function handleDragEnd(id, translation) {
    setDraggedId(null);
    const targetId = translation && (await findDropTargetId(slotByIdRef.current, id, translation));
    if (targetId && swapIfOnOtherTeams(id, targetId)) setSelectedId(null);
  }

  function registerSlot(id, slot) {
    if (slot) slotByIdRef.current.set(id, slot);
    else slotByIdRef.current.delete(id);
  }

  return (
    <TeamLayout
      teams={teams}
      raisedId={draggedId}
      getTeamDetail={(teamName) => Math.round(getTeamTotal(teams[teamName], ratingById))}
      renderMember={(id) => (
        <DraggableMember
          ref={(slot) => registerSlot(id, slot)}
          id={id}
          guests={guests}
          rating={ratingById[id]}
          isSelected={id === selectedId}
          isDragged={id === draggedId}
          onPress={() => handlePress(id)}
          onDragStart={() => setDraggedId(id)}
          onDragEnd={(translation) => handleDragEnd(id, translation)}
        />
      )}
    />
  );
}

/** Returns the id of the member whose slot holds the centre of the dragged tile, if any. */
async function findDropTargetId(slotById, draggedId, translation) {
  const frames = await Promise.all([...slotById].map(([id, slot]) => measureSlot(id, slot)));
  const origin = frames.find((frame) => frame.id === draggedId);
  const centerX = origin.x + origin.width / 2 + translation.x;
  const centerY = origin.y + origin.height / 2 + translation.y;
  return frames.find(
    ({ x, y, width, height }) =>
      centerX >= x && centerX <= x + width && centerY >= y && centerY <= y + height,
  )?.id;
}

function measureSlot(id, slot) {
  return new Promise((resolve) => {
    slot.measureInWindow((x, y, width, height) => resolve({ id, x, y, width, height }));
  });
}
