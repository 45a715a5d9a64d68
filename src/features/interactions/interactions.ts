/** The visit or the call that an objective execution or a survey response belongs to. */
export type Interaction = { accountId: string } & (
  { visitId: string; callId?: undefined } | { callId: string; visitId?: undefined }
);

interface InteractionFields {
  accountId: string;
  visitId: string | null;
  callId: string | null;
}

export function getInteractionId(interaction: Interaction): string {
  return interaction.visitId ?? interaction.callId;
}

export function getInteractionFields({
  accountId,
  visitId,
  callId,
}: Interaction): InteractionFields {
  return { accountId, visitId: visitId ?? null, callId: callId ?? null };
}

export function belongsToInteraction(record: InteractionFields, interaction: Interaction): boolean {
  return (record.visitId ?? record.callId) === getInteractionId(interaction);
}

/** An empty `marketIds` means every market. */
export function appliesToMarket({ marketIds }: { marketIds: string[] }, marketId: string): boolean {
  return marketIds.length === 0 || marketIds.includes(marketId);
}
