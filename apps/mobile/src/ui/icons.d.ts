// Icons are imported singly, since Metro would bundle the whole set. The package types only its index.
declare module '@lucide/icons/icons/*' {
  const icon: import('@lucide/icons').LucideIconData;
  export default icon;
}
