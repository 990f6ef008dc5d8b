import { faker } from '@faker-js/faker/locale/base';

const GIVEN_NAMES = `
  Adriana Alejandro Alicia Araceli Armando Arturo Beatriz Benjamín Claudia Daniela Eduardo Ernesto
  Esteban Fabiola Felipe Fernanda Gabriela Gerardo Graciela Gustavo Ignacio Irma Javier Joaquín
  Leticia Lorena Manuel Marisol Martín Mónica Norma Patricia Raúl Ricardo Rocío Rodrigo Rubén
  Silvia Verónica Ximena Yolanda
`
  .trim()
  .split(/\s+/);

const SURNAMES = `
  Acosta Aguilar Álvarez Arellano Bautista Becerra Cabrera Castañeda Castillo Cervantes Chávez
  Contreras Cortés Cruz Delgado Domínguez Espinoza Estrada Flores Galindo García Gómez Guerrero
  Gutiérrez Hernández Jiménez Juárez López Luna Maldonado Martínez Mejía Mendoza Morales Navarro
  Olvera Pacheco Peña Ramírez Reyes Ríos Rosales Salazar Sánchez Trejo Valdez Vázquez Velasco
`
  .trim()
  .split(/\s+/);

export function generateFullName(): string {
  return [
    faker.helpers.arrayElement(GIVEN_NAMES),
    ...faker.helpers.arrayElements(SURNAMES, 2),
  ].join(' ');
}
