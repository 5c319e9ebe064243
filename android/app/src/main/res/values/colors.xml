<resources>
    <color name="primary">#62C268</color>
    <color name="accent">#1B7230</color>
    <color name="background">#FFFFFF</color>
</resources>
