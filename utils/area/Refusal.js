/** Why a file can't become an area. Each `reason` has a message under `areas:refusal`. */
export class AreaFileRefusal extends Error {
  constructor(reason, options) {
    super(`The file was refused: ${reason}`, options)
    this.name = 'AreaFileRefusal'
    this.reason = reason
  }
}
