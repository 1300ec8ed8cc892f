export type PhotoPorts = object;
