// Only an installed app can be opened by a link of its own.
export function useHandsFreeLinks() {}
