import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins Tailwind class names. A later class overrides an earlier one for the same property. */
export function cn(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
