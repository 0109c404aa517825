<resources>
    <color name="accent">#8FB594</color>
</resources>
