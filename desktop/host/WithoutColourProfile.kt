package app.storagecleaner.desktop

import app.storagecleaner.engine.similar.formats.ByteSource
import app.storagecleaner.engine.similar.formats.Part
import app.storagecleaner.engine.similar.formats.partsOf
import javax.imageio.stream.ImageInputStream
import javax.imageio.stream.ImageInputStreamImpl

/**
 * A picture's bytes with the name of a JPEG's colour profile spoiled, so that the JDK passes over it. Applying a profile
 * is slow, and the JDK refuses a sound picture whose profile it cannot use.
 */
internal class WithoutColourProfile(private val input: ImageInputStream) : ImageInputStreamImpl() {
    private val nameOffsets = partsOf(ByteSource(input.length(), ::bytesAt))
        .takeWhile { it.kind != Part.Kind.PIXELS }
        .filter { it.kind == Part.Kind.COLOUR_PROFILE }
        .map { it.offset }
        .toList()

    override fun read(): Int = ByteArray(1).let { if (read(it, 0, 1) < 1) -1 else it[0].toInt() and 255 }

    override fun read(into: ByteArray, start: Int, length: Int): Int {
        val bytes = bytesAt(streamPos, length)
        for (offset in nameOffsets) if (offset - streamPos in bytes.indices) bytes[(offset - streamPos).toInt()] = 0
        bytes.copyInto(into, start)
        streamPos += bytes.size
        bitOffset = 0
        return if (bytes.isEmpty() && length > 0) -1 else bytes.size
    }

    private fun bytesAt(offset: Long, length: Int): ByteArray {
        val bytes = ByteArray(length)
        var count = 0
        input.seek(offset)
        while (count < length) count += input.read(bytes, count, length - count).takeIf { it > 0 } ?: break
        return if (count == length) bytes else bytes.copyOf(count)
    }
}
