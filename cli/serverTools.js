export function addServerTools() {}
